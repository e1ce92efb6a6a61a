// Package realtime tells connected apps which data changed. Events travel between instances
// through PostgreSQL LISTEN/NOTIFY and carry identifiers only; the app refetches over HTTP.
package realtime

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zhenhao/server/internal/model"
)

const channel = "realtime_events"

// Topic names the kind of data that changed.
type Topic string

// The topics. TopicAccount also makes the user's sockets check their session and roles again.
const (
	TopicNotification Topic = "notification"
	TopicListing      Topic = "listing"
	TopicNews         Topic = "news"
	TopicProduct      Topic = "product"
	TopicProfile      Topic = "profile"
	TopicModeration   Topic = "moderation"
	TopicOrder        Topic = "order"
	TopicStore        Topic = "store"
	TopicAccount      Topic = "account"
	// TopicReady is the first message on a socket, sent once it is authenticated and subscribed.
	TopicReady Topic = "ready"
)

// Event is the message that a socket receives.
type Event struct {
	Topic Topic     `json:"topic"`
	ID    uuid.UUID `json:"id,omitzero"`
}

// Audience selects the listed users and, if Role is set, every user with that role.
// A NOTIFY payload holds about 200 user IDs.
type Audience struct {
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
	Role    model.Role  `json:"role,omitempty"`
}

type envelope struct {
	Event    Event    `json:"event"`
	Audience Audience `json:"audience"`
}

// Publish delivers event to audience when tx commits.
func Publish(tx *gorm.DB, event Event, audience Audience) error {
	payload, err := json.Marshal(envelope{Event: event, Audience: audience})
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Topic, err)
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", channel, string(payload)).Error; err != nil {
		return fmt.Errorf("publish %s event: %w", event.Topic, err)
	}
	return nil
}

// PublishToUser delivers an event about id to one user when tx commits.
func PublishToUser(tx *gorm.DB, topic Topic, id, userID uuid.UUID) error {
	return Publish(tx, Event{Topic: topic, ID: id}, Audience{UserIDs: []uuid.UUID{userID}})
}

// PublishToModerators makes the moderators' apps refetch their lists when tx commits.
// id names the content that entered or left the queue, and is zero for any other change.
func PublishToModerators(tx *gorm.DB, id uuid.UUID) error {
	return Publish(tx, Event{Topic: TopicModeration, ID: id}, Audience{Role: model.RoleModerator})
}
