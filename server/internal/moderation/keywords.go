package moderation

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/apperror"
	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/database"
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	minKeywordLength = 2
	maxKeywordLength = 20
	maxKeywordCount  = 500
)

// ListKeywords returns every risk keyword, newest first.
func (s *Service) ListKeywords(ctx context.Context) ([]model.RiskKeyword, error) {
	var keywords []model.RiskKeyword
	if err := s.DB.WithContext(ctx).Order("id DESC").Find(&keywords).Error; err != nil {
		return nil, fmt.Errorf("list risk keywords: %w", err)
	}
	return keywords, nil
}

func (s *Service) listNormalizedKeywords(ctx context.Context) ([]string, error) {
	var keywords []string
	if err := s.DB.WithContext(ctx).Model(&model.RiskKeyword{}).Order("id DESC").Pluck("normalized_keyword", &keywords).Error; err != nil {
		return nil, fmt.Errorf("list normalized risk keywords: %w", err)
	}
	return keywords, nil
}

// AddKeyword stores a risk keyword. It applies at once to everything in the queue.
func (s *Service) AddKeyword(ctx context.Context, moderatorID uuid.UUID, text string) (model.RiskKeyword, error) {
	var validator input.Validator
	text = validator.CleanText("keyword", text, minKeywordLength, maxKeywordLength)
	keyword := model.RiskKeyword{ID: model.NewID(), Keyword: text, NormalizedKeyword: normalizeText(text).value}
	validator.Check(utf8.RuneCountInString(keyword.NormalizedKeyword) >= minKeywordLength,
		"keyword", messageKeywordCharacters.Format(minKeywordLength))
	if err := validator.Err(); err != nil {
		return keyword, err
	}

	return keyword, s.runAction(ctx, moderatorID, func(a action) error {
		var keywordCount int64
		if err := a.tx.Model(&model.RiskKeyword{}).Count(&keywordCount).Error; err != nil {
			return fmt.Errorf("count risk keywords: %w", err)
		}
		if keywordCount >= maxKeywordCount {
			return apperror.Invalid("keyword", messageKeywordLimit.Format(maxKeywordCount))
		}
		err := a.tx.Create(&keyword).Error
		if database.IsUniqueViolation(err) {
			return errDuplicateKeyword
		}
		if err != nil {
			return fmt.Errorf("store risk keyword: %w", err)
		}
		return a.recordEntry(audit.Entry{Action: model.AuditAddKeyword, Summary: text})
	})
}

// RemoveKeyword deletes a risk keyword. Repeating it succeeds.
func (s *Service) RemoveKeyword(ctx context.Context, moderatorID, id uuid.UUID) error {
	return s.runAction(ctx, moderatorID, func(a action) error {
		var keyword model.RiskKeyword
		result := a.tx.Clauses(clause.Returning{}).Where("id = ?", id).Delete(&keyword)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return a.recordEntry(audit.Entry{Action: model.AuditRemoveKeyword, Summary: keyword.Keyword})
	})
}
