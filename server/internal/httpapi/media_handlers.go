package httpapi

import (
	"bytes"
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/media"
	"zhenhao/server/internal/openapi"
)

const (
	publicImageCacheControl  = "public, max-age=300"
	privateImageCacheControl = "private, no-store"
)

func (s *Server) UploadMedia(ctx context.Context, request openapi.UploadMediaRequestObject) (openapi.UploadMediaResponseObject, error) {
	data, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	upload, err := s.Media.UploadImage(ctx, getViewer(ctx).ID, data)
	return openapi.UploadMedia201JSONResponse{URL: upload.URL(), Width: upload.Width, Height: upload.Height}, err
}

func (s *Server) GetMedia(ctx context.Context, request openapi.GetMediaRequestObject) (openapi.GetMediaResponseObject, error) {
	size := lo.Ternary(request.Params.Size == nil, media.SizeFull, media.SizeThumbnail)
	download, err := s.Media.DownloadImage(ctx, getViewer(ctx), request.ID, size)
	if err != nil {
		return nil, err
	}
	return openapi.GetMedia200ImageJpegResponse{
		Body:          bytes.NewReader(download.JPEG),
		ContentLength: int64(len(download.JPEG)),
		Headers:       openapi.GetMedia200ResponseHeaders{CacheControl: lo.Ternary(download.IsPublic, publicImageCacheControl, privateImageCacheControl)},
	}, nil
}
