package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) recordPickup(c *gin.Context) {
	request, err := decodeBody[model.PickupRequest](c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	pickup, isNew, err := h.Store.RecordPickup(c.Request.Context(), getSession(c).StaffID, request, getRequestTime(c))
	switch {
	case err != nil:
		abortWithError(c, err)
	case isNew:
		writeJSON(c, http.StatusCreated, pickup)
	default:
		writeJSON(c, http.StatusOK, pickup)
	}
}

func (h *handlers) reviewPickup(c *gin.Context) (model.Pickup, error) {
	request, err := decodeBody[model.ReviewRequest](c)
	if err != nil {
		return model.Pickup{}, err
	}
	return h.Store.ReviewPickup(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), request.ReviewState)
}

func (h *handlers) listPickups(c *gin.Context, page model.Page) (model.PickupList, error) {
	return h.Store.ListDelegatePickups(c.Request.Context(), getSession(c).DelegateID, page)
}

func (h *handlers) listParentPickups(c *gin.Context, page model.Page) (model.PickupList, error) {
	return h.Store.ListParentPickups(c.Request.Context(), getSession(c).Phone, page)
}

func (h *handlers) listSchoolPickups(c *gin.Context, page model.Page) (model.PickupList, error) {
	reviewState := model.ReviewState(c.Query("reviewState"))
	if reviewState != "" && !reviewState.Valid() {
		return model.PickupList{}, model.NewFieldError("reviewState", "value")
	}
	return h.Store.ListSchoolPickups(c.Request.Context(), getSession(c).SchoolID, reviewState, page)
}
