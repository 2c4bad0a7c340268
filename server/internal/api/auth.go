package api

import (
	"github.com/gin-gonic/gin"

	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

func (h *handlers) sendSignInCode(c *gin.Context) error {
	request, err := decodeBody[model.SignInCodeRequest](c)
	if err != nil {
		return err
	}
	phone, err := auth.ParsePhone("phone", request.Phone)
	if err != nil {
		return err
	}
	return h.Authenticator.SendCode(c.Request.Context(), phone, c.ClientIP(), getLanguage(c), getRequestTime(c))
}

func (h *handlers) signInDelegate(c *gin.Context) (model.DelegateSession, error) {
	return h.signIn(c, model.RoleDelegate)
}

func (h *handlers) signInParent(c *gin.Context) (model.SessionToken, error) {
	session, err := h.signIn(c, model.RoleParent)
	return model.SessionToken{Token: session.Token}, err
}

func (h *handlers) signInStaff(c *gin.Context) (model.SessionToken, error) {
	session, err := h.signIn(c, model.RoleStaff)
	return model.SessionToken{Token: session.Token}, err
}

func (h *handlers) signIn(c *gin.Context, role model.Role) (model.DelegateSession, error) {
	request, err := decodeBody[model.SignInRequest](c)
	if err != nil {
		return model.DelegateSession{}, err
	}
	return h.Authenticator.SignIn(c.Request.Context(), role, request, getLanguage(c), getRequestTime(c))
}

func (h *handlers) refreshToken(c *gin.Context) (model.SessionToken, error) {
	token, err := h.Authenticator.IssueToken(getSession(c).ID, getRequestTime(c))
	return model.SessionToken{Token: token}, err
}

func (h *handlers) signOut(c *gin.Context) error {
	return h.Store.EndSession(c.Request.Context(), getSession(c).ID)
}
