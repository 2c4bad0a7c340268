package api_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hometime/server/internal/model"
	"hometime/server/internal/servertest"
)

// readPages follows nextCursor to the end, and returns the items of each page.
func readPages(t *testing.T, client *servertest.Client, path, limit string) (pages [][]any) {
	t.Helper()
	listName := path[strings.LastIndex(path, "/")+1:]
	for cursor, hasNextPage := "", true; hasNextPage; {
		page := servertest.Fetch[object](t, client, path+"?limit="+limit+"&cursor="+cursor)
		pages = append(pages, page[listName].([]any))
		cursor, hasNextPage = page["nextCursor"].(string)
	}
	return pages
}

func mapClientsByPagedPath(s *servertest.Scenario) map[string]*servertest.Client {
	return map[string]*servertest.Client{
		"/pickups": s.Delegate.Client, "/parent/pickups": s.Parent.Client,
		"/staff/pickups": s.Gate.Client, "/staff/scans": s.Gate.Client,
		"/staff/members": s.Admin.Client, "/staff/families": s.Admin.Client,
	}
}

func TestPagesOfEveryListHoldEachItemOnceEvenWithEqualTimes(t *testing.T) {
	s := startParallelScenario(t)
	s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue).ID)
	for range 3 {
		family, _ := s.CreateFamily(t, s.Admin)
		replaceParents(t, s.Admin, family, s.Family.Parents...)
		s.CompletePickup(t, s.CreateActivePass(t, model.PassTypeBlue, setChildren(family.Children[0])).ID)
	}
	for range 2 {
		s.CreateStaff(t, s.Admin, model.StaffRoleGate)
	}

	for path, client := range mapClientsByPagedPath(s) {
		items := readPages(t, client, path, "200")[0]
		require.Len(t, items, 4, path)
		for _, limit := range []int{1, 3, 4} {
			assert.Equal(t, slices.Collect(slices.Chunk(items, limit)), readPages(t, client, path, strconv.Itoa(limit)), path)
		}
	}
}

func TestPickupsAreNewestFirstAndANewOneDoesNotShiftTheNextPage(t *testing.T) {
	s := startParallelScenario(t)
	pass := s.CreateActivePass(t, model.PassTypeBlue)
	completeNextPickup := func() model.Pickup {
		s.Clock.Advance(time.Hour)
		return s.CompletePickup(t, pass.ID)
	}
	older, newer := completeNextPickup(), completeNextPickup()
	firstPage := servertest.Fetch[model.PickupList](t, s.Delegate.Client, "/pickups?limit=1")

	completeNextPickup()

	assert.Equal(t, []model.Pickup{newer}, firstPage.Pickups)
	assert.Equal(t, []model.Pickup{older}, listPickups(t, s.Delegate.Client, "/pickups?cursor="+*firstPage.NextCursor))
}

func TestPageHolds50ItemsByDefault(t *testing.T) {
	admin := startParallelServer(t).CreateSchool(t)
	for range 51 {
		admin.PostScan(t, "not a pass")
	}

	pages := readPages(t, admin.Client, "/staff/scans", "")

	require.Len(t, pages, 2)
	assert.Len(t, pages[0], 50)
}

func TestMalformedQueryParameterIsRefusedOnEveryList(t *testing.T) {
	s := startParallelScenario(t)
	outOfRangeCursor := model.Cursor{At: time.Date(-200_000, time.January, 1, 0, 0, 0, 0, time.UTC)}.Encode()

	for path, client := range mapClientsByPagedPath(s) {
		for _, limit := range []string{"0", "-1", "201", "1.5", "ten", "%00", "99999999999999999999"} {
			requireInvalidField(t, client.Get(t, path+"?limit="+limit), "limit")
		}
		for _, cursor := range []string{"x", "null", "%00", "%ff", outOfRangeCursor, strings.Repeat("A", 5000)} {
			requireInvalidField(t, client.Get(t, path+"?cursor="+cursor), "cursor")
		}
		requireInvalidField(t, client.Get(t, path+"?cursor=%zz"), "query")
	}
	requireInvalidField(t, s.Gate.Get(t, "/staff/pickups?reviewState=%00"), "reviewState")
}
