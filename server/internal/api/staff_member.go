package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

func (h *handlers) getStaffProfile(c *gin.Context) (model.StaffProfile, error) {
	return h.Store.GetStaffProfile(c.Request.Context(), getSession(c))
}

func (h *handlers) listStaffMembers(c *gin.Context, page model.Page) (model.StaffMemberList, error) {
	return h.Store.ListStaffMembers(c.Request.Context(), getSession(c).SchoolID, page)
}

func (h *handlers) createStaffMember(c *gin.Context) (model.StaffMember, error) {
	request, err := decodeBody[model.StaffMemberRequest](c)
	if err != nil {
		return model.StaffMember{}, err
	}
	if request.Phone, err = auth.ParsePhone("phone", request.Phone); err != nil {
		return model.StaffMember{}, err
	}
	return h.Store.CreateStaffMember(c.Request.Context(), getSession(c).SchoolID, request)
}

func (h *handlers) removeStaffMember(c *gin.Context) error {
	return h.Store.RemoveStaffMember(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), getRequestTime(c))
}
