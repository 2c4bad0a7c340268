package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) createChild(c *gin.Context) (model.Child, error) {
	request, err := decodeBody[model.ChildRequest](c)
	if err != nil {
		return model.Child{}, err
	}
	request.LastInitial = model.TrimInitial(request.LastInitial)
	return h.Store.CreateChild(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), request, getRequestTime(c))
}

func (h *handlers) updateChild(c *gin.Context) (model.Child, error) {
	update, err := decodeBody[model.ChildUpdate](c)
	if err != nil {
		return model.Child{}, err
	}
	if update.LastInitial != nil {
		*update.LastInitial = model.TrimInitial(*update.LastInitial)
	}
	return h.Store.UpdateChild(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), update, getRequestTime(c))
}

func (h *handlers) removeChild(c *gin.Context) error {
	return h.Store.RemoveChild(c.Request.Context(), getSession(c).SchoolID, getResourceID(c), getRequestTime(c))
}
