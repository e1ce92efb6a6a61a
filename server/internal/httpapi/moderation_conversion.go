package httpapi

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"zhenhao/server/internal/database"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
	"zhenhao/server/internal/openapi"
)

func convertSnapshot(snapshot model.ContentSnapshot) openapi.ContentSnapshot {
	return openapi.ContentSnapshot{
		Title:        snapshot.Title,
		Text:         snapshot.Text,
		ImageUrls:    snapshot.ImageURLs,
		Category:     (*openapi.ListingCategory)(snapshot.Category),
		PropertyDeal: (*openapi.PropertyDeal)(snapshot.PropertyDeal),
		PriceFen:     snapshot.PriceFen,
		PriceMaxFen:  snapshot.PriceMaxFen,
		PriceUnit:    (*openapi.PriceUnit)(snapshot.PriceUnit),
		ContactPhone: snapshot.ContactPhone,
		AreaName:     snapshot.AreaName,
		Lat:          snapshot.Lat,
		Lng:          snapshot.Lng,
	}
}

func convertOptionalSnapshot(snapshot *model.ContentSnapshot) *openapi.ContentSnapshot {
	if snapshot == nil {
		return nil
	}
	return new(convertSnapshot(*snapshot))
}

func convertModerationTarget(target model.ModerationTarget) openapi.ModerationTarget {
	return openapi.ModerationTarget{
		TargetType:     openapi.ModerationTargetType(target.TargetType),
		TargetID:       target.ID,
		OwnerID:        target.OwnerID,
		Status:         openapi.ContentStatus(target.Status),
		ContentVersion: target.ContentVersion,
		Content:        convertSnapshot(target.Content.Data),
		SubmittedAt:    target.SubmittedAt,
		PublishedAt:    target.PublishedAt,
		TakenDownAt:    target.TakenDownAt,
	}
}

func convertModerationTargetPage(page database.Page[model.ModerationTarget]) openapi.ModerationTargetPage {
	items := lo.Map(page.Items, func(target model.ModerationTarget, _ int) openapi.ModerationTarget {
		return convertModerationTarget(target)
	})
	return openapi.ModerationTargetPage{Items: items, NextCursor: page.NextCursor}
}

func convertManagedUser(user model.ManagedUser) openapi.ManagedUser {
	return openapi.ManagedUser{
		ID:                  user.ID,
		Nickname:            user.Nickname,
		AvatarURL:           user.AvatarURL,
		Phone:               user.Phone,
		Roles:               lo.Map(user.Roles, func(role string, _ int) openapi.Role { return openapi.Role(role) }),
		CreatedAt:           user.CreatedAt,
		SuspendedAt:         user.SuspendedAt,
		DeletionRequestedAt: user.DeletionRequestedAt,
		Record: openapi.ModerationRecord{
			ApprovedCount: user.ApprovedCount, RejectedCount: user.RejectedCount, TakedownCount: user.TakedownCount,
		},
	}
}

func convertQueueItem(item moderation.QueueItem, _ int) openapi.ModerationQueueItem {
	return openapi.ModerationQueueItem{
		TargetType:      openapi.ReviewTargetType(item.TargetType),
		TargetID:        item.ID,
		ContentVersion:  item.ContentVersion,
		SubmittedAt:     item.SubmittedAt,
		Content:         convertSnapshot(item.Content.Data),
		ApprovedContent: convertOptionalSnapshot(item.ApprovedContent.Data),
		ParentExcerpt:   lo.EmptyableToPtr(lo.FromPtr(item.ParentContent.Data).GetExcerpt()),
		Author:          convertManagedUser(item.Author.Data),
		CanDecide:       item.CanDecide,
		Flags: openapi.RiskFlags{
			KeywordMatches: item.KeywordMatches, HasDuplicateText: item.HasDuplicateText, HasSharedPhone: item.HasSharedPhone,
		},
	}
}

func convertModerationCounts(counts moderation.Counts) openapi.ModerationCounts {
	return openapi.ModerationCounts{
		Listing: counts.Listing, News: counts.News, Comment: counts.Comment, Product: counts.Product, Profile: counts.Profile,
		ReportedTargets: counts.ReportedTargets,
	}
}

func convertReportGroup(group moderation.ReportGroup, _ int) openapi.ReportGroup {
	converted := openapi.ReportGroup{
		TargetType:      openapi.ReportTargetType(group.TargetType),
		TargetID:        group.TargetID,
		ReportCount:     group.ReportCount,
		FirstReportedAt: group.CreatedAt,
		ReportedContent: convertOptionalSnapshot(group.Snapshot.Data),
		CurrentContent:  convertOptionalSnapshot(group.CurrentContent.Data),
		CanDecide:       group.CanDecide,
		Reports: lo.Map(group.Reports.Data, func(report moderation.ReportSummary, _ int) openapi.ReportSummary {
			return openapi.ReportSummary{
				ID: report.ID, ReporterNickname: report.ReporterNickname, Reason: report.Reason, CreatedAt: report.CreatedAt,
			}
		}),
	}
	if owner := group.Owner.Data; owner != nil {
		converted.Owner = new(convertManagedUser(*owner))
	}
	return converted
}

func convertRiskKeyword(keyword model.RiskKeyword, _ int) openapi.RiskKeyword {
	return openapi.RiskKeyword{ID: keyword.ID, Keyword: keyword.Keyword}
}

func convertAuditEntry(entry moderation.AuditLogEntry, _ int) openapi.AuditEntry {
	return openapi.AuditEntry{
		ID:         entry.ID,
		Action:     openapi.AuditAction(entry.Action),
		Moderator:  convertAuditParty(entry.ModeratorID, entry.ModeratorNickname),
		Subject:    convertAuditParty(entry.SubjectID, entry.SubjectNickname),
		TargetType: (*string)(entry.TargetType),
		TargetID:   entry.TargetID,
		Summary:    entry.Summary,
		Reason:     entry.Reason,
		CreatedAt:  entry.CreatedAt,
	}
}

func convertAuditParty(userID *uuid.UUID, nickname string) *openapi.PublicUser {
	if userID == nil {
		return nil
	}
	return &openapi.PublicUser{ID: *userID, Nickname: nickname}
}
