package api

import (
	_ "embed"
	"encoding/base64"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"hometime/server/internal/config"
	"hometime/server/internal/i18n"
	"hometime/server/internal/model"
)

// The stylesheet and the fonts are inline, so the page makes no further request.
var (
	//go:embed public/invitation.html
	invitationHTML string
	//go:embed public/invitation.css
	invitationCSS string
	//go:embed public/fonts/sora-latin-700-normal.woff2
	headingFont []byte
	//go:embed public/fonts/dm-sans-latin-400-normal.woff2
	bodyFont []byte

	invitationTemplate   = template.Must(template.New("invitation").Parse(invitationHTML))
	invitationStylesheet = template.CSS(
		buildFontFace("Sora", "700", headingFont) + buildFontFace("DM Sans", "400", bodyFont) + invitationCSS)
)

func buildFontFace(family, weight string, font []byte) string {
	return `@font-face { font-family: "` + family + `"; font-weight: ` + weight +
		`; src: url(data:font/woff2;base64,` + base64.StdEncoding.EncodeToString(font) + "); }\n"
}

// invitationPage is the data of public/invitation.html.
type invitationPage struct {
	Language   string
	Token      string
	Apps       config.Apps
	Stylesheet template.CSS
}

// Translate returns the message "invitationPage.<key>".
func (p invitationPage) Translate(key string) string {
	return i18n.Translate(p.Language, "invitationPage."+key, nil)
}

// getInvitationPage does not look the token up, so a forwarded link or a link preview reveals nothing.
func (h *handlers) getInvitationPage(c *gin.Context) {
	token := c.Param("token")
	if !model.IsInvitationToken(token) {
		abortWithError(c, model.NewError(model.ErrorCodeNotFound))
		return
	}
	c.Header("Content-Security-Policy",
		"default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Cache-Control", "no-store")
	c.Render(http.StatusOK, render.HTML{Template: invitationTemplate, Data: invitationPage{
		Language: getLanguage(c), Token: token, Apps: h.Config.Apps, Stylesheet: invitationStylesheet,
	}})
}
