package httpapi

import (
	"context"

	"github.com/samber/lo"

	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
	"zhenhao/server/internal/push"
)

func (s *Server) ListNotifications(
	ctx context.Context, request openapi.ListNotificationsRequestObject,
) (openapi.ListNotificationsResponseObject, error) {
	page, err := s.Notifications.ListNotifications(ctx, getViewer(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	language := locale.FromContext(ctx)
	items := lo.Map(page.Items, func(row model.Notification, _ int) openapi.Notification {
		return openapi.Notification{
			ID:         row.ID,
			Title:      row.Title.Data.In(language),
			Body:       row.Body.Data.In(language),
			TargetType: openapi.NotificationTargetType(row.TargetType),
			TargetID:   row.TargetID,
			Read:       row.ReadAt != nil,
			CreatedAt:  row.CreatedAt,
		}
	})
	return openapi.ListNotifications200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (s *Server) GetUnreadNotificationCount(
	ctx context.Context, _ openapi.GetUnreadNotificationCountRequestObject,
) (openapi.GetUnreadNotificationCountResponseObject, error) {
	unreadCount, err := s.Notifications.CountUnread(ctx, getViewer(ctx))
	return openapi.GetUnreadNotificationCount200JSONResponse{Count: unreadCount}, err
}

func (s *Server) MarkNotificationsRead(
	ctx context.Context, request openapi.MarkNotificationsReadRequestObject,
) (openapi.MarkNotificationsReadResponseObject, error) {
	return openapi.MarkNotificationsRead204Response{}, s.Notifications.MarkRead(ctx, getViewer(ctx), request.Body.Ids)
}

func (s *Server) RegisterPushToken(
	ctx context.Context, request openapi.RegisterPushTokenRequestObject,
) (openapi.RegisterPushTokenResponseObject, error) {
	device := push.Device{Token: request.Body.Token, Platform: string(request.Body.Platform), Language: locale.FromContext(ctx)}
	return openapi.RegisterPushToken204Response{}, s.Notifications.RegisterDevice(ctx, getViewer(ctx), device)
}
