package httpapi

import (
	"bytes"
	"context"
	"mime/multipart"

	"github.com/samber/lo"

	"zhenhao/server/internal/courier"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// The number of rows and errors that an import report lists.
const (
	reportedRowCount   = 20
	reportedErrorCount = 100
)

func (s *Server) ListCourierPoints(
	ctx context.Context, _ openapi.ListCourierPointsRequestObject,
) (openapi.ListCourierPointsResponseObject, error) {
	points, err := s.Couriers.ListPoints(ctx)
	items := lo.Map(points, func(point model.CourierPoint, _ int) openapi.CourierPoint { return convertCourierPoint(point) })
	return openapi.ListCourierPoints200JSONResponse{Items: items}, err
}

func (s *Server) CreateCourierPoint(
	ctx context.Context, request openapi.CreateCourierPointRequestObject,
) (openapi.CreateCourierPointResponseObject, error) {
	point, err := s.Couriers.CreatePoint(ctx, getViewer(ctx), convertCourierPointInput(*request.Body))
	return openapi.CreateCourierPoint201JSONResponse(convertCourierPoint(point)), err
}

func (s *Server) UpdateCourierPoint(
	ctx context.Context, request openapi.UpdateCourierPointRequestObject,
) (openapi.UpdateCourierPointResponseObject, error) {
	point, err := s.Couriers.UpdatePoint(ctx, getViewer(ctx), request.ID, convertCourierPointInput(*request.Body))
	return openapi.UpdateCourierPoint200JSONResponse(convertCourierPoint(point)), err
}

func (s *Server) DeleteCourierPoint(
	ctx context.Context, request openapi.DeleteCourierPointRequestObject,
) (openapi.DeleteCourierPointResponseObject, error) {
	return openapi.DeleteCourierPoint204Response{}, s.Couriers.DeletePoint(ctx, getViewer(ctx), request.ID)
}

func (s *Server) GetCourierImportTemplate(
	ctx context.Context, _ openapi.GetCourierImportTemplateRequestObject,
) (openapi.GetCourierImportTemplateResponseObject, error) {
	template, err := s.Couriers.BuildImportTemplate(locale.FromContext(ctx))
	return openapi.GetCourierImportTemplate200TextCsvResponse{Body: bytes.NewReader(template)}, err
}

func (s *Server) PreviewCourierImport(
	ctx context.Context, request openapi.PreviewCourierImportRequestObject,
) (openapi.PreviewCourierImportResponseObject, error) {
	file, err := readCourierImportFile(request.Body, request.Params.Datum, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	plan, err := s.Couriers.PreviewImport(ctx, file)
	return openapi.PreviewCourierImport200JSONResponse(convertImportPlan(plan, locale.FromContext(ctx))), err
}

func (s *Server) ImportCourierPoints(
	ctx context.Context, request openapi.ImportCourierPointsRequestObject,
) (openapi.ImportCourierPointsResponseObject, error) {
	file, err := readCourierImportFile(request.Body, request.Params.Datum, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	plan, err := s.Couriers.ImportPoints(ctx, getViewer(ctx), file)
	return openapi.ImportCourierPoints200JSONResponse(convertImportPlan(plan, locale.FromContext(ctx))), err
}

func readCourierImportFile(
	body *multipart.Reader, datum *openapi.CourierFileDatum, encoding *openapi.CourierFileEncoding,
) (courier.ImportFile, error) {
	content, err := readFilePart(body)
	return courier.ImportFile{
		Content:  content,
		Datum:    geo.Datum(lo.FromPtrOr(datum, openapi.CourierFileDatumWgs84)),
		Encoding: courier.Encoding(lo.FromPtrOr(encoding, openapi.CourierFileEncodingUTF8)),
	}, err
}

func convertCourierPointInput(body openapi.CourierPointInput) courier.PointInput {
	return courier.PointInput{
		Name:        body.Name,
		Type:        model.CourierPointType(body.Type),
		HoursText:   lo.FromPtr(body.HoursText),
		Phone:       lo.FromPtr(body.Phone),
		AddressText: body.AddressText,
		Position:    geo.Point{Lat: body.Lat, Lng: body.Lng},
	}
}

func convertCourierPoint(point model.CourierPoint) openapi.CourierPoint {
	return openapi.CourierPoint{
		ID:          point.ID,
		Name:        point.Name,
		Type:        openapi.CourierPointType(point.Type),
		HoursText:   point.HoursText,
		Phone:       point.Phone,
		AddressText: point.AddressText,
		Lat:         point.Lat,
		Lng:         point.Lng,
	}
}

func convertImportPlan(plan courier.ImportPlan, language locale.Language) openapi.CourierImportReport {
	return openapi.CourierImportReport{
		CreateCount:    plan.CountRows(courier.ActionCreate),
		UpdateCount:    plan.CountRows(courier.ActionUpdate),
		UnchangedCount: plan.CountRows(courier.ActionUnchanged),
		InvalidCount:   plan.CountInvalidRows(),
		Rows:           lo.Map(lo.Slice(plan.Rows, 0, reportedRowCount), convertImportRow),
		Errors: lo.Map(lo.Slice(plan.Errors, 0, reportedErrorCount), func(rowError courier.RowError, _ int) openapi.CourierImportRowError {
			return openapi.CourierImportRowError{RowNumber: rowError.RowNumber, Message: rowError.Message.In(language)}
		}),
	}
}

func convertImportRow(row courier.ImportRow, _ int) openapi.CourierImportRow {
	return openapi.CourierImportRow{
		RowNumber: row.RowNumber,
		Action:    openapi.CourierImportAction(row.Action),
		Point: openapi.CourierPointInput{
			Name:        row.Point.Name,
			Type:        openapi.CourierPointType(row.Point.Type),
			HoursText:   &row.Point.HoursText,
			Phone:       &row.Point.Phone,
			AddressText: row.Point.AddressText,
			Lat:         row.Point.Position.Lat,
			Lng:         row.Point.Position.Lng,
		},
	}
}
