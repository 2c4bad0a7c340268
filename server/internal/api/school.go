package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

func (h *handlers) getSchool(c *gin.Context) (model.SchoolSettings, error) {
	return h.Store.GetSchool(c.Request.Context(), getSession(c).SchoolID)
}

func (h *handlers) updateSchool(c *gin.Context) (model.SchoolSettings, error) {
	update, err := decodeBody[model.SchoolUpdate](c)
	if err != nil {
		return model.SchoolSettings{}, err
	}
	if update.Phone != nil && *update.Phone != "" {
		if *update.Phone, err = auth.ParsePhone("phone", *update.Phone); err != nil {
			return model.SchoolSettings{}, err
		}
	}
	return h.Store.UpdateSchool(c.Request.Context(), getSession(c).SchoolID, update, getRequestTime(c))
}
