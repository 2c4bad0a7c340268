package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) getDelegate(c *gin.Context) (model.Delegate, error) {
	return h.Store.GetDelegate(c.Request.Context(), getSession(c).DelegateID)
}

func (h *handlers) updateDelegate(c *gin.Context) (model.Delegate, error) {
	update, err := decodeBody[model.DelegateUpdate](c)
	if err != nil {
		return model.Delegate{}, err
	}
	return h.Store.UpdateDelegate(c.Request.Context(), getSession(c).DelegateID, update)
}

func (h *handlers) deleteDelegate(c *gin.Context) error {
	selfieID, err := h.Store.DeleteDelegate(c.Request.Context(), getSession(c), getRequestTime(c))
	if err == nil && selfieID != nil {
		h.Selfies.Remove(c.Request.Context(), *selfieID)
	}
	return err
}

func (h *handlers) registerDevice(c *gin.Context) error {
	device, err := decodeBody[model.DeviceRegistration](c)
	if err != nil {
		return err
	}
	return h.Store.RegisterDevice(c.Request.Context(), getSession(c), device, getRequestTime(c))
}
