package courier

import (
	"context"
	"fmt"
	"strconv"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zhenhao/server/internal/audit"
	"zhenhao/server/internal/geo"
	"zhenhao/server/internal/locale"
	"zhenhao/server/internal/model"
)

// ImportFile is a CSV file with what the moderator states about it.
type ImportFile struct {
	Content  []byte
	Encoding Encoding
	Datum    geo.Datum
}

// Action is what an import does with a valid row.
type Action string

// The values of Action.
const (
	ActionCreate    Action = "create"
	ActionUpdate    Action = "update"
	ActionUnchanged Action = "unchanged"
)

// ImportRow is a valid row.
type ImportRow struct {
	RowNumber int
	Action    Action
	Point     PointInput
}

// RowError is one fault of a row.
type RowError struct {
	RowNumber int
	Message   locale.Text
}

// ImportPlan is the outcome of every row of a file, in row order.
type ImportPlan struct {
	Rows   []ImportRow
	Errors []RowError
}

// CountRows returns the number of rows with action.
func (p ImportPlan) CountRows(action Action) int {
	return lo.CountBy(p.Rows, func(row ImportRow) bool { return row.Action == action })
}

// CountInvalidRows returns the number of rows with at least one error.
func (p ImportPlan) CountInvalidRows() int {
	return len(lo.UniqBy(p.Errors, func(rowError RowError) int { return rowError.RowNumber }))
}

// PreviewImport returns what ImportPoints would do, and saves nothing.
func (s *Service) PreviewImport(ctx context.Context, file ImportFile) (ImportPlan, error) {
	source, err := readTable(file.Content, file.Encoding)
	if err != nil {
		return ImportPlan{}, err
	}
	existingPoints, err := s.ListPoints(ctx)
	if err != nil {
		return ImportPlan{}, err
	}
	return s.planImport(source, file.Datum, existingPoints), nil
}

// ImportPoints saves every row of file, or none if any row is invalid.
// A row with the name and address of an existing point updates that point.
func (s *Service) ImportPoints(ctx context.Context, moderator model.Viewer, file ImportFile) (ImportPlan, error) {
	plan, err := s.PreviewImport(ctx, file)
	if err != nil {
		return ImportPlan{}, err
	}
	if len(plan.Errors) > 0 {
		return ImportPlan{}, newInvalidRowsError(plan)
	}
	now := s.Clock.Now()
	changedPoints := lo.FilterMap(plan.Rows, func(row ImportRow, _ int) (model.CourierPoint, bool) {
		return newPoint(model.NewID(), row.Point, now), row.Action != ActionUnchanged
	})
	if len(changedPoints) == 0 {
		return plan, nil
	}
	return plan, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		const batchSize = 500
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "identity_key"}}, DoUpdates: clause.AssignmentColumns(editableColumns)}
		if err := tx.Clauses(upsert).CreateInBatches(changedPoints, batchSize).Error; err != nil {
			return fmt.Errorf("upsert %d courier points: %w", len(changedPoints), err)
		}
		return audit.Record(tx, now, audit.Entry{
			ModeratorID: moderator.ID, Action: model.AuditImportCourierPoints, Summary: strconv.Itoa(len(changedPoints)),
		})
	})
}

func (s *Service) planImport(source table, datum geo.Datum, existingPoints []model.CourierPoint) ImportPlan {
	existingByKey := lo.SliceToMap(existingPoints, func(point model.CourierPoint) (string, PointInput) {
		existing := convertToInput(point)
		return buildIdentityKey(existing), existing
	})
	earlierRowsByKey := map[string]ImportRow{}
	var plan ImportPlan
	for _, record := range source.records {
		point, messages := s.parseRecord(source, record, datum)
		key := buildIdentityKey(point)
		earlierRow, isRepeated := earlierRowsByKey[key]
		if isRepeated && earlierRow.Point != point {
			messages = append(messages, messageConflictingRow.Format(earlierRow.RowNumber))
		}
		for _, message := range messages {
			plan.Errors = append(plan.Errors, RowError{RowNumber: record.rowNumber, Message: message})
		}
		if len(messages) > 0 {
			continue
		}

		row := ImportRow{RowNumber: record.rowNumber, Action: ActionCreate, Point: point}
		if existing, exists := existingByKey[key]; isRepeated || existing == point {
			row.Action = ActionUnchanged
		} else if exists {
			row.Action = ActionUpdate
		}
		earlierRowsByKey[key] = row
		plan.Rows = append(plan.Rows, row)
	}
	return plan
}
