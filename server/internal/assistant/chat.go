package assistant

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zhenhao/server/internal/aiprovider"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
)

// contextMessageCount is how much history the provider receives: five questions with their replies.
const contextMessageCount = 10

// Exchange is a stored question and its reply.
type Exchange struct {
	Question, Reply model.AIMessage
}

// SendChatMessage asks the provider and stores the exchange. A failure stores nothing.
func (s *Service) SendChatMessage(ctx context.Context, userID uuid.UUID, text string) (Exchange, error) {
	if err := s.requireConsent(ctx, userID); err != nil {
		return Exchange{}, err
	}
	question, err := cleanUserText(text)
	if err != nil {
		return Exchange{}, err
	}
	conversation, err := s.buildConversation(ctx, userID, question)
	if err != nil {
		return Exchange{}, err
	}
	var exchange Exchange
	err = s.runWithQuota(ctx, s.requestQuota, userID, func() error {
		reply, err := s.generateReply(ctx, conversation)
		if err != nil {
			return err
		}
		// Both rows share a timestamp; their time-ordered IDs put the question first.
		now := s.Clock.Now()
		exchange = Exchange{
			Question: model.AIMessage{ID: model.NewID(), UserID: userID, Role: model.AIMessageRoleUser, Text: question, CreatedAt: now},
			Reply:    model.AIMessage{ID: model.NewID(), UserID: userID, Role: model.AIMessageRoleAssistant, Text: reply, CreatedAt: now},
		}
		return s.DB.WithContext(ctx).Create([]model.AIMessage{exchange.Question, exchange.Reply}).Error
	})
	return exchange, err
}

// ListMessages returns one page of the history, newest first.
func (s *Service) ListMessages(ctx context.Context, userID uuid.UUID, cursor *string) (database.Page[model.AIMessage], error) {
	query := s.DB.WithContext(ctx).Where("user_id = ?", userID)
	return database.FindPage(query, database.Order{TimeColumn: "created_at", IDColumn: "id"}, cursor,
		func(message model.AIMessage) database.Cursor {
			return database.Cursor{Time: message.CreatedAt, ID: message.ID}
		})
}

// ClearMessages deletes the history and leaves the quotas as they are.
func (s *Service) ClearMessages(ctx context.Context, userID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.AIMessage{}, "user_id = ?", userID).Error
}

func (s *Service) buildConversation(ctx context.Context, userID uuid.UUID, question string) ([]aiprovider.Message, error) {
	var recent []model.AIMessage
	err := s.DB.WithContext(ctx).Where("user_id = ?", userID).Order("created_at DESC, id DESC").
		Clauses(database.ConstantLimit(contextMessageCount)).Find(&recent).Error
	if err != nil {
		return nil, fmt.Errorf("find recent AI messages: %w", err)
	}
	conversation := []aiprovider.Message{{Role: aiprovider.RoleSystem, Text: ChatPrompt}}
	for _, message := range slices.Backward(recent) {
		conversation = append(conversation, aiprovider.Message{Role: aiprovider.Role(message.Role), Text: message.Text})
	}
	return append(conversation, aiprovider.Message{Role: aiprovider.RoleUser, Text: question}), nil
}
