package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

func (s *Server) GrantAiConsent(ctx context.Context, _ openapi.GrantAiConsentRequestObject) (openapi.GrantAiConsentResponseObject, error) {
	userID := getViewer(ctx).ID
	if err := s.Assistant.GrantConsent(ctx, userID); err != nil {
		return nil, err
	}
	updated, err := s.Accounts.GetAccount(ctx, userID)
	return openapi.GrantAiConsent200JSONResponse(convertAccount(updated)), err
}

func (s *Server) WithdrawAiConsent(
	ctx context.Context, _ openapi.WithdrawAiConsentRequestObject,
) (openapi.WithdrawAiConsentResponseObject, error) {
	userID := getViewer(ctx).ID
	if err := s.Assistant.WithdrawConsent(ctx, userID); err != nil {
		return nil, err
	}
	updated, err := s.Accounts.GetAccount(ctx, userID)
	return openapi.WithdrawAiConsent200JSONResponse(convertAccount(updated)), err
}

func (s *Server) GetAiStatus(ctx context.Context, _ openapi.GetAiStatusRequestObject) (openapi.GetAiStatusResponseObject, error) {
	status, err := s.Assistant.GetStatus(ctx, getViewer(ctx).ID)
	return openapi.GetAiStatus200JSONResponse{
		ProviderName:            status.ProviderName,
		HasConsent:              status.HasConsent,
		SupportsVoice:           status.SupportsVoice,
		DailyLimit:              status.DailyLimit,
		RemainingRequests:       status.RemainingRequests,
		RemainingTranscriptions: status.RemainingTranscriptions,
		ResetsAt:                status.ResetsAt,
	}, err
}

func (s *Server) SendAiChat(ctx context.Context, request openapi.SendAiChatRequestObject) (openapi.SendAiChatResponseObject, error) {
	exchange, err := s.Assistant.SendChatMessage(ctx, getViewer(ctx).ID, request.Body.Text)
	messages := convertAIMessages([]model.AIMessage{exchange.Reply, exchange.Question})
	return openapi.SendAiChat200JSONResponse{Text: exchange.Reply.Text, Messages: messages}, err
}

func (s *Server) PolishText(ctx context.Context, request openapi.PolishTextRequestObject) (openapi.PolishTextResponseObject, error) {
	polished, err := s.Assistant.PolishText(ctx, getViewer(ctx).ID, request.Body.Text)
	return openapi.PolishText200JSONResponse{Text: polished}, err
}

func (s *Server) TranscribeAudio(
	ctx context.Context, request openapi.TranscribeAudioRequestObject,
) (openapi.TranscribeAudioResponseObject, error) {
	data, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	transcript, err := s.Assistant.TranscribeAudio(ctx, getViewer(ctx).ID, data)
	return openapi.TranscribeAudio200JSONResponse{Text: transcript}, err
}

func (s *Server) ListAiMessages(
	ctx context.Context, request openapi.ListAiMessagesRequestObject,
) (openapi.ListAiMessagesResponseObject, error) {
	page, err := s.Assistant.ListMessages(ctx, getViewer(ctx).ID, request.Params.Cursor)
	return openapi.ListAiMessages200JSONResponse{Items: convertAIMessages(page.Items), NextCursor: page.NextCursor}, err
}

func (s *Server) ClearAiMessages(
	ctx context.Context, _ openapi.ClearAiMessagesRequestObject,
) (openapi.ClearAiMessagesResponseObject, error) {
	return openapi.ClearAiMessages204Response{}, s.Assistant.ClearMessages(ctx, getViewer(ctx).ID)
}

func convertAIMessages(messages []model.AIMessage) []openapi.AiMessage {
	return lo.Map(messages, func(message model.AIMessage, _ int) openapi.AiMessage {
		return openapi.AiMessage{ID: message.ID, Role: openapi.AiMessageRole(message.Role), Text: message.Text, CreatedAt: message.CreatedAt}
	})
}
