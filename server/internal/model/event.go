package model

import "github.com/google/uuid"

// EventType is the "type" field of a WebSocket message.
type EventType string

// The event types. EventTypeSessionEnded closes sockets and is never sent to a client.
const (
	EventTypeReady             EventType = "ready"
	EventTypePassUpdated       EventType = "pass.updated"
	EventTypePickupRecorded    EventType = "pickup.recorded"
	EventTypeInvitationCreated EventType = "invitation.created"
	EventTypeSessionEnded      EventType = "session.ended"
)

// EventMessage is the JSON message that a WebSocket client receives.
type EventMessage struct {
	Type     EventType `json:"type"`
	PassID   uuid.UUID `json:"passId,omitzero"`
	State    PassState `json:"state,omitzero"`
	PickupID uuid.UUID `json:"pickupId,omitzero"`
}

// Event is the NOTIFY payload that carries an EventMessage to every replica. It addresses the
// sockets of DelegateID, or those of SessionID for EventTypeSessionEnded.
type Event struct {
	DelegateID uuid.UUID    `json:"delegateId,omitzero"`
	SessionID  uuid.UUID    `json:"sessionId,omitzero"`
	Message    EventMessage `json:"message"`
}

// NewPassUpdatedEvent reports a new state or a new secret of a pass.
func NewPassUpdatedEvent(delegateID, passID uuid.UUID, state PassState) Event {
	return Event{DelegateID: delegateID, Message: EventMessage{Type: EventTypePassUpdated, PassID: passID, State: state}}
}

// NewPickupRecordedEvent reports a release or a failed identity check.
func NewPickupRecordedEvent(delegateID, pickupID uuid.UUID) Event {
	return Event{DelegateID: delegateID, Message: EventMessage{Type: EventTypePickupRecorded, PickupID: pickupID}}
}

// NewInvitationCreatedEvent reports a new SMS invitation.
func NewInvitationCreatedEvent(delegateID uuid.UUID) Event {
	return Event{DelegateID: delegateID, Message: EventMessage{Type: EventTypeInvitationCreated}}
}

// NewSessionEndedEvent closes the sockets of sessionID with code 4401.
func NewSessionEndedEvent(sessionID uuid.UUID) Event {
	return Event{SessionID: sessionID, Message: EventMessage{Type: EventTypeSessionEnded}}
}
