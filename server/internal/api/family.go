package api

import (
	"fmt"
	"slices"

	"github.com/gin-gonic/gin"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

func (h *handlers) listParentFamilies(c *gin.Context) (model.ParentFamilyList, error) {
	return h.Store.ListParentFamilies(c.Request.Context(), getSession(c).Phone)
}

func (h *handlers) listFamilies(c *gin.Context, page model.Page) (model.FamilyList, error) {
	return h.Store.ListFamilies(c.Request.Context(), getSession(c).SchoolID, page)
}

func (h *handlers) createFamily(c *gin.Context) (model.Family, error) {
	request, err := decodeBody[model.FamilyRequest](c)
	if err != nil {
		return model.Family{}, err
	}
	if err := normalizeParentPhones(request.Parents); err != nil {
		return model.Family{}, err
	}
	for index, child := range request.Children {
		request.Children[index].LastInitial = model.TrimInitial(child.LastInitial)
	}
	return h.Store.CreateFamily(c.Request.Context(), getSession(c).SchoolID, request, getRequestTime(c))
}

func (h *handlers) updateFamily(c *gin.Context) (model.Family, error) {
	update, err := decodeBody[model.FamilyUpdate](c)
	if err != nil {
		return model.Family{}, err
	}
	if update.Parents != nil {
		if err := normalizeParentPhones(*update.Parents); err != nil {
			return model.Family{}, err
		}
	}
	return h.Store.UpdateFamily(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), update, getRequestTime(c))
}

func (h *handlers) removeFamily(c *gin.Context) error {
	return h.Store.RemoveFamily(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), getRequestTime(c))
}

// normalizeParentPhones converts each number to E.164 in place, and refuses a repeated one.
func normalizeParentPhones(parents []model.Parent) error {
	for index, parent := range parents {
		field := fmt.Sprintf("parents.%d.phone", index)
		phone, err := auth.ParsePhone(field, parent.Phone)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(parents[:index], func(earlier model.Parent) bool { return earlier.Phone == phone }) {
			return model.NewFieldError(field, "duplicateParent")
		}
		parents[index].Phone = phone
	}
	return nil
}
