package model

import (
	"time"

	"github.com/google/uuid"
)

// NotificationChannel is the transport of a Notification.
type NotificationChannel string

// The notification channels.
const (
	NotificationChannelPush NotificationChannel = "push"
	NotificationChannelSMS  NotificationChannel = "sms"
)

// NotificationKind selects the text of a Notification: its message id is "<channel>.<kind>".
type NotificationKind string

// The notification kinds.
const (
	NotificationKindPickupConfirmed     NotificationKind = "pickupConfirmed"
	NotificationKindIdentityCheckFailed NotificationKind = "identityCheckFailed"
	NotificationKindPassRevoked         NotificationKind = "passRevoked"
	NotificationKindSecretRotated       NotificationKind = "secretRotated"
	NotificationKindInvitationCreated   NotificationKind = "invitationCreated"
	NotificationKindSelfieRetaken       NotificationKind = "selfieRetaken"
)

// Notification is a push or an SMS that waits in the outbox. Its JSON form is stored, so a field
// can be added but not renamed.
type Notification struct {
	Channel NotificationChannel `json:"channel"`
	Kind    NotificationKind    `json:"kind"`

	// DelegateID receives a push, on the device and in the language that they have at delivery.
	DelegateID uuid.UUID `json:"delegateId,omitzero"`
	// Phone receives an SMS in Language.
	Phone    string `json:"phone,omitzero"`
	Language string `json:"language,omitzero"`

	PassID          uuid.UUID `json:"passId,omitzero"`
	PickupID        uuid.UUID `json:"pickupId,omitzero"`
	PickupAt        time.Time `json:"pickupAt,omitzero"`
	SchoolTimezone  string    `json:"schoolTimezone,omitzero"`
	ChildNames      []string  `json:"childNames,omitzero"`
	InvitationToken string    `json:"invitationToken,omitzero"`
	IssuerName      string    `json:"issuerName,omitzero"`
	DelegateName    string    `json:"delegateName,omitzero"`
}

// NewPickupPush confirms pickup, or reports its failed identity check.
func NewPickupPush(delegateID uuid.UUID, pickup Pickup) Notification {
	kind := NotificationKindIdentityCheckFailed
	if pickup.IdentityCheck == IdentityCheckPassed {
		kind = NotificationKindPickupConfirmed
	}
	notification := newPassPush(kind, delegateID, pickup.PassID)
	notification.PickupID = pickup.ID
	notification.PickupAt = pickup.At
	notification.SchoolTimezone = pickup.SchoolTimezone
	for _, child := range pickup.Children {
		notification.ChildNames = append(notification.ChildNames, child.FirstName)
	}
	return notification
}

// NewPassRevokedPush reports that a parent or the school revoked a pass.
func NewPassRevokedPush(delegateID, passID uuid.UUID) Notification {
	return newPassPush(NotificationKindPassRevoked, delegateID, passID)
}

// NewSecretRotatedPush asks the delegate to open the app, so that it fetches the new secret.
func NewSecretRotatedPush(delegateID, passID uuid.UUID) Notification {
	return newPassPush(NotificationKindSecretRotated, delegateID, passID)
}

func newPassPush(kind NotificationKind, delegateID, passID uuid.UUID) Notification {
	return Notification{Channel: NotificationChannelPush, Kind: kind, DelegateID: delegateID, PassID: passID}
}

// NewInvitationPush announces an SMS invitation to a number that already has an account.
func NewInvitationPush(delegateID uuid.UUID, issuerName, invitationToken string) Notification {
	return Notification{
		Channel: NotificationChannelPush, Kind: NotificationKindInvitationCreated,
		DelegateID: delegateID, IssuerName: issuerName, InvitationToken: invitationToken,
	}
}

// NewInvitationSMS sends the invitation link to the invited number.
func NewInvitationSMS(phone, language, issuerName, invitationToken string) Notification {
	return Notification{
		Channel: NotificationChannelSMS, Kind: NotificationKindInvitationCreated,
		Phone: phone, Language: language, IssuerName: issuerName, InvitationToken: invitationToken,
	}
}

// NewSelfieRetakenSMS alerts a parent that the holder of their pass replaced the selfie.
func NewSelfieRetakenSMS(parentPhone, language, delegateName string) Notification {
	return Notification{
		Channel: NotificationChannelSMS, Kind: NotificationKindSelfieRetaken,
		Phone: parentPhone, Language: language, DelegateName: delegateName,
	}
}

// Delivery is one attempt to send an outbox row, with the data that is read at that moment.
type Delivery struct {
	RowID int64
	// AttemptCount includes this attempt.
	AttemptCount int
	Notification Notification
	Language     string

	// Platform and DeviceToken are empty when the delegate has no registered device.
	Platform    Platform
	DeviceToken string

	// PassState and ChildNames are set when Notification has a PassID.
	PassState  PassState
	ChildNames []string
}

// IsObsolete reports whether the delivery asks the delegate to update a pass that has ended since.
func (d Delivery) IsObsolete() bool {
	return d.Notification.Kind == NotificationKindSecretRotated && d.PassState.HasEnded()
}
