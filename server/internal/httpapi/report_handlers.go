package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/openapi"
)

func (s *Server) CreateReport(
	ctx context.Context, request openapi.CreateReportRequestObject,
) (openapi.CreateReportResponseObject, error) {
	body := request.Body
	report, err := s.Moderation.CreateReport(ctx, getViewer(ctx).ID, model.TargetType(body.TargetType), body.TargetID, body.Reason)
	return openapi.CreateReport201JSONResponse{
		ID:         report.ID,
		ReporterID: report.ReporterID,
		TargetType: openapi.ReportTargetType(report.TargetType),
		TargetID:   report.TargetID,
		Reason:     report.Reason,
		State:      openapi.ReportState(report.State),
		CreatedAt:  report.CreatedAt,
	}, err
}

func (s *Server) ListReportGroups(
	ctx context.Context, request openapi.ListReportGroupsRequestObject,
) (openapi.ListReportGroupsResponseObject, error) {
	page, err := s.Moderation.ListReportGroups(ctx, getViewer(ctx).ID, request.Params.OwnerID, request.Params.Cursor)
	return openapi.ListReportGroups200JSONResponse{Items: lo.Map(page.Items, convertReportGroup), NextCursor: page.NextCursor}, err
}

func (s *Server) ResolveReports(
	ctx context.Context, request openapi.ResolveReportsRequestObject,
) (openapi.ResolveReportsResponseObject, error) {
	return openapi.ResolveReports204Response{}, s.Moderation.ResolveReports(ctx, getViewer(ctx).ID, moderation.Resolution{
		TargetType:  model.TargetType(request.Body.TargetType),
		TargetID:    request.Body.TargetID,
		Remedy:      moderation.Remedy(request.Body.Resolution),
		Reason:      lo.FromPtr(request.Body.Reason),
		ReportCount: request.Body.ReportCount,
	})
}
