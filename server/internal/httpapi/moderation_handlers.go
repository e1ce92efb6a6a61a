package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/openapi"
)

func (s *Server) GetModerationQueue(
	ctx context.Context, request openapi.GetModerationQueueRequestObject,
) (openapi.GetModerationQueueResponseObject, error) {
	filter := moderation.QueueFilter{TargetType: (*model.TargetType)(request.Params.TargetType), OwnerID: request.Params.OwnerID}
	page, err := s.Moderation.ListQueue(ctx, getViewer(ctx).ID, filter, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	counts, err := s.Moderation.GetCounts(ctx)
	return openapi.GetModerationQueue200JSONResponse{
		Items: lo.Map(page.Items, convertQueueItem), NextCursor: page.NextCursor, Counts: convertModerationCounts(counts),
	}, err
}

func (s *Server) GetModerationCounts(
	ctx context.Context, _ openapi.GetModerationCountsRequestObject,
) (openapi.GetModerationCountsResponseObject, error) {
	counts, err := s.Moderation.GetCounts(ctx)
	return openapi.GetModerationCounts200JSONResponse(convertModerationCounts(counts)), err
}

func (s *Server) CreateModerationDecision(
	ctx context.Context, request openapi.CreateModerationDecisionRequestObject,
) (openapi.CreateModerationDecisionResponseObject, error) {
	target, err := s.Moderation.DecideContent(ctx, getViewer(ctx).ID, moderation.Decision{
		TargetType:     model.TargetType(request.Body.TargetType),
		TargetID:       request.Body.TargetID,
		ContentVersion: request.Body.ContentVersion,
		IsApproved:     request.Body.Decision == openapi.ModerationDecisionApprove,
		Reason:         lo.FromPtr(request.Body.Reason),
	})
	return openapi.CreateModerationDecision200JSONResponse(convertModerationTarget(target)), err
}

func (s *Server) ApproveComments(
	ctx context.Context, request openapi.ApproveCommentsRequestObject,
) (openapi.ApproveCommentsResponseObject, error) {
	comments := lo.Map(request.Body.Items, func(item openapi.CommentVersion, _ int) moderation.CommentVersion {
		return moderation.CommentVersion{ID: item.TargetID, ContentVersion: item.ContentVersion}
	})
	result, err := s.Moderation.ApproveComments(ctx, getViewer(ctx).ID, comments)
	return openapi.ApproveComments200JSONResponse{ApprovedIds: result.ApprovedIDs, SkippedIds: result.SkippedIDs}, err
}

func (s *Server) ListTakedowns(
	ctx context.Context, request openapi.ListTakedownsRequestObject,
) (openapi.ListTakedownsResponseObject, error) {
	page, err := s.Moderation.ListTakedowns(ctx, request.Params.Cursor)
	return openapi.ListTakedowns200JSONResponse(convertModerationTargetPage(page)), err
}

func (s *Server) CreateTakedown(
	ctx context.Context, request openapi.CreateTakedownRequestObject,
) (openapi.CreateTakedownResponseObject, error) {
	body := request.Body
	target, err := s.Moderation.TakeDownTarget(ctx, getViewer(ctx).ID, model.TargetType(body.TargetType), body.TargetID, body.Reason)
	return openapi.CreateTakedown200JSONResponse(convertModerationTarget(target)), err
}

func (s *Server) DeleteTakedown(
	ctx context.Context, request openapi.DeleteTakedownRequestObject,
) (openapi.DeleteTakedownResponseObject, error) {
	target, err := s.Moderation.RestoreTarget(ctx, getViewer(ctx).ID, model.TargetType(request.TargetType), request.ID)
	return openapi.DeleteTakedown200JSONResponse(convertModerationTarget(target)), err
}

func (s *Server) ListRiskKeywords(
	ctx context.Context, _ openapi.ListRiskKeywordsRequestObject,
) (openapi.ListRiskKeywordsResponseObject, error) {
	keywords, err := s.Moderation.ListKeywords(ctx)
	return openapi.ListRiskKeywords200JSONResponse{Items: lo.Map(keywords, convertRiskKeyword)}, err
}

func (s *Server) CreateRiskKeyword(
	ctx context.Context, request openapi.CreateRiskKeywordRequestObject,
) (openapi.CreateRiskKeywordResponseObject, error) {
	keyword, err := s.Moderation.AddKeyword(ctx, getViewer(ctx).ID, request.Body.Keyword)
	return openapi.CreateRiskKeyword201JSONResponse(convertRiskKeyword(keyword, 0)), err
}

func (s *Server) DeleteRiskKeyword(
	ctx context.Context, request openapi.DeleteRiskKeywordRequestObject,
) (openapi.DeleteRiskKeywordResponseObject, error) {
	return openapi.DeleteRiskKeyword204Response{}, s.Moderation.RemoveKeyword(ctx, getViewer(ctx).ID, request.ID)
}

func (s *Server) ListAuditEntries(
	ctx context.Context, request openapi.ListAuditEntriesRequestObject,
) (openapi.ListAuditEntriesResponseObject, error) {
	page, err := s.Moderation.ListAuditEntries(ctx, request.Params.SubjectID, request.Params.Cursor)
	return openapi.ListAuditEntries200JSONResponse{Items: lo.Map(page.Items, convertAuditEntry), NextCursor: page.NextCursor}, err
}
