package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) scanPass(c *gin.Context) (model.Scan, error) {
	request, err := decodeBody[model.ScanRequest](c)
	if err != nil {
		return model.Scan{}, err
	}
	return h.Store.ScanPass(c.Request.Context(), getSession(c), request.QRPayload, getRequestTime(c))
}

func (h *handlers) listScans(c *gin.Context, page model.Page) (model.ScanList, error) {
	return h.Store.ListScans(c.Request.Context(), getSession(c).SchoolID, page)
}
