package httpapi

import (
	"context"

	"zhenhao/server/internal/openapi"
)

func (s *Server) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := s.PingDatabase(ctx); err != nil {
		return nil, errUnavailable.WithCause(err)
	}
	return openapi.GetReadiness200JSONResponse{Ready: true}, nil
}

func (s *Server) GetConfig(context.Context, openapi.GetConfigRequestObject) (openapi.GetConfigResponseObject, error) {
	return openapi.GetConfig200JSONResponse(s.PublicConfig), nil
}
