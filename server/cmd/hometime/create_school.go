package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"strings"
	"time"

	"hometime/server"
	"hometime/server/internal/auth"
	"hometime/server/internal/model"
)

type schoolFlags struct {
	school     model.School
	adminName  string
	adminPhone string
}

func createSchool(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	flags, err := parseSchoolFlags(arguments)
	if err != nil {
		return err
	}
	database, err := openMigratedStore(ctx, environment)
	if err != nil {
		return err
	}
	defer database.Close()

	schoolID, err := database.CreateSchool(ctx, flags.school, flags.adminName, flags.adminPhone, time.Now())
	if model.GetErrorCode(err) == model.ErrorCodePhoneInUse {
		return fmt.Errorf("--admin-phone already belongs to a staff member: %w", err)
	} else if err != nil {
		return fmt.Errorf("create school: %w", err)
	}
	_, err = fmt.Fprintln(output, "Created school", schoolID)
	return err
}

// parseSchoolFlags applies the rules of the API, and names each flag that breaks one.
func parseSchoolFlags(arguments []string) (schoolFlags, error) {
	flagSet := flag.NewFlagSet("create-school", flag.ContinueOnError)
	name := flagSet.String("name", "", "the school's name, of 1 to 100 characters")
	timezone := flagSet.String("timezone", "", "an IANA time zone, such as America/Los_Angeles")
	regularHours := flagSet.String("regular-hours", "", "a start and a later end, such as 07:30-16:00")
	adminName := flagSet.String("admin-name", "", "the administrator's name, of 1 to 100 characters")
	adminPhone := flagSet.String("admin-phone", "", "a phone number with its country code, such as +14155550100")
	if err := flagSet.Parse(arguments); err != nil {
		return schoolFlags{}, err
	}
	if flagSet.NArg() > 0 {
		return schoolFlags{}, fmt.Errorf("unexpected argument %q; quote a value that contains spaces", flagSet.Arg(0))
	}

	start, end, _ := strings.Cut(*regularHours, "-")
	phone, phoneError := auth.ParsePhone("admin-phone", *adminPhone)
	_, timezoneError := model.LoadTimezone(*timezone)
	flags := schoolFlags{
		school:     model.School{Name: model.TrimText(*name), Timezone: *timezone, RegularHoursStart: start, RegularHoursEnd: end},
		adminName:  model.TrimText(*adminName),
		adminPhone: phone,
	}
	isValidByFlag := map[string]bool{
		"name":          matchesSchema("Name", flags.school.Name),
		"timezone":      timezoneError == nil,
		"regular-hours": matchesSchema("TimeOfDay", start) && matchesSchema("TimeOfDay", end) && start < end,
		"admin-name":    matchesSchema("Name", flags.adminName),
		"admin-phone":   phoneError == nil,
	}
	var flagErrors []error
	flagSet.VisitAll(func(definition *flag.Flag) {
		if !isValidByFlag[definition.Name] {
			flagErrors = append(flagErrors, fmt.Errorf("--%s must be %s", definition.Name, definition.Usage))
		}
	})
	return flags, errors.Join(flagErrors...)
}

func matchesSchema(schemaName, value string) bool {
	return server.Contract.Components.Schemas[schemaName].Value.VisitJSON(value) == nil
}
