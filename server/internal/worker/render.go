package worker

import (
	"fmt"
	"strconv"

	"hometime/server/internal/i18n"
	"hometime/server/internal/model"
	"hometime/server/internal/push"
)

func renderSMS(delivery model.Delivery, publicURL string) string {
	notification := delivery.Notification
	return i18n.Translate(delivery.Language, "sms."+string(notification.Kind), map[string]any{
		"IssuerName":   notification.IssuerName,
		"DelegateName": notification.DelegateName,
		"URL":          model.BuildInvitationURL(publicURL, notification.InvitationToken),
	})
}

func renderPush(delivery model.Delivery) (push.Message, error) {
	notification := delivery.Notification
	templateData := map[string]any{
		"IssuerName": notification.IssuerName,
		"Children":   i18n.FormatList(delivery.Language, delivery.ChildNames),
	}
	if !notification.PickupAt.IsZero() {
		location, err := model.LoadTimezone(notification.SchoolTimezone)
		if err != nil {
			return push.Message{}, fmt.Errorf("load school time zone: %w", err)
		}
		localTime := notification.PickupAt.In(location)
		templateData["Time"] = i18n.FormatTime(delivery.Language, localTime)
		// The hour selects the plural form: "a la 01:05", but "a las 15:05".
		templateData["Count"] = localTime.Hour()
	}
	messageID := "push." + string(notification.Kind)
	return push.Message{
		CollapseID: strconv.FormatInt(delivery.RowID, 10),
		Title:      i18n.Translate(delivery.Language, messageID+".title", nil),
		Body:       i18n.Translate(delivery.Language, messageID+".body", templateData),
		Data:       buildPushData(delivery),
	}, nil
}

func buildPushData(delivery model.Delivery) map[string]string {
	notification := delivery.Notification
	switch notification.Kind {
	case model.NotificationKindPickupConfirmed, model.NotificationKindIdentityCheckFailed:
		return map[string]string{
			"type":     string(model.EventTypePickupRecorded),
			"pickupId": notification.PickupID.String(),
			"passId":   notification.PassID.String(),
		}
	case model.NotificationKindInvitationCreated:
		return map[string]string{
			"type":            string(model.EventTypeInvitationCreated),
			"invitationToken": notification.InvitationToken,
		}
	default:
		return map[string]string{
			"type":   string(model.EventTypePassUpdated),
			"passId": notification.PassID.String(),
			"state":  string(delivery.PassState),
		}
	}
}
