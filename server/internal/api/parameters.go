package api

import (
	"net/url"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hometime/server"
	"hometime/server/internal/model"
)

var pageLimitSchema = server.Contract.Components.Parameters["PageLimit"].Value.Schema.Value

// validatePath refuses a malformed :id or :token before it reaches the database.
func validatePath(c *gin.Context) {
	if id, ok := c.Params.Get("id"); ok && uuid.Validate(id) != nil {
		abortWithError(c, model.NewFieldError("id", "value"))
	}
	// People paste tokens, and to them a truncated link is an invitation that does not exist.
	if token, ok := c.Params.Get("token"); ok && !model.IsInvitationToken(token) {
		abortWithError(c, model.NewError(model.ErrorCodeNotFound))
	}
}

// getResourceID returns the :id that validatePath has accepted.
func getResourceID(c *gin.Context) uuid.UUID {
	return uuid.MustParse(c.Param("id"))
}

// parsePage reads the limit and cursor parameters. An empty value counts as absent.
func parsePage(c *gin.Context) (model.Page, error) {
	// Gin drops a parameter that it cannot decode, which would turn a broken cursor into the first page.
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return model.Page{}, model.NewFieldError("query", "value")
	}
	page := model.Page{Limit: int(pageLimitSchema.Default.(float64))}
	if text := query.Get("limit"); text != "" {
		limit, err := strconv.Atoi(text)
		if err != nil {
			return model.Page{}, model.NewFieldError("limit", "value")
		}
		if err := validateValue(pageLimitSchema, float64(limit), "limit"); err != nil {
			return model.Page{}, err
		}
		page.Limit = limit
	}
	if text := query.Get("cursor"); text != "" {
		cursor, err := model.ParseCursor(text)
		if err != nil {
			return model.Page{}, err
		}
		page.Cursor = &cursor
	}
	return page, nil
}
