package order

import (
	"slices"

	"github.com/google/uuid"

	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	maxLineCount    = 50
	maxQuantity     = 99
	maxNoteLength   = 100
	maxReasonLength = 200
)

// Line is one item of a cart.
type Line struct {
	ItemID   uuid.UUID
	Quantity int
}

// Cart is what a customer asks to order. It carries no prices other than the total that the customer saw.
type Cart struct {
	StoreID          uuid.UUID
	Lines            []Line
	Mode             model.OrderMode
	AddressID        *uuid.UUID
	PayMethod        model.PayMethod
	ExpectedTotalFen *int64
	Note             *string
}

// cleanCart validates the cart, trims its note and merges the lines that name the same item.
func cleanCart(cart Cart) (Cart, error) {
	var validator input.Validator
	cart.Note = validator.CleanOptionalText("note", cart.Note, maxNoteLength)
	validator.Check(len(cart.Lines) >= 1 && len(cart.Lines) <= maxLineCount, "items", messageLineCount.Format(maxLineCount))
	if err := validator.Err(); err != nil {
		return Cart{}, err
	}
	merged := mergeLines(cart.Lines)
	for _, line := range slices.Concat(cart.Lines, merged) {
		validator.Check(line.Quantity >= 1 && line.Quantity <= maxQuantity, "items", messageQuantity.Format(maxQuantity))
	}
	cart.Lines = merged
	return cart, validator.Err()
}

func mergeLines(lines []Line) []Line {
	var merged []Line
	for _, line := range lines {
		index := slices.IndexFunc(merged, func(earlier Line) bool { return earlier.ItemID == line.ItemID })
		if index < 0 {
			merged = append(merged, line)
		} else {
			merged[index].Quantity += line.Quantity
		}
	}
	return merged
}

// cleanReason returns the trimmed reason, or nil for a blank one that is not required.
func cleanReason(reason *string, isRequired bool) (*string, error) {
	var validator input.Validator
	cleaned := validator.CleanOptionalText("reason", reason, maxReasonLength)
	validator.Check(cleaned != nil || !isRequired, "reason", input.MessageRequired)
	return cleaned, validator.Err()
}
