package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/model"
)

func (h *handlers) listInvitations(c *gin.Context) (model.InvitationList, error) {
	return h.Store.ListInvitations(c.Request.Context(), getSession(c).Phone, getRequestTime(c))
}

func (h *handlers) getInvitation(c *gin.Context) (model.Invitation, error) {
	return h.Store.GetInvitation(c.Request.Context(), getSession(c).Phone, c.Param("token"), getRequestTime(c))
}

func (h *handlers) acceptInvitation(c *gin.Context) (model.Pass, error) {
	return h.Store.AcceptInvitation(c.Request.Context(), getSession(c), c.Param("token"), getRequestTime(c))
}

func (h *handlers) declineInvitation(c *gin.Context) error {
	return h.Store.DeclineInvitation(c.Request.Context(), getSession(c).Phone, c.Param("token"), getRequestTime(c))
}
