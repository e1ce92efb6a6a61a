package address

import (
	"zhenhao/server/internal/input"
	"zhenhao/server/internal/model"
)

const (
	maxContactNameLength = 20
	minDetailLength      = 2
	maxDetailLength      = 100
)

// Input is the address that a user submits. Lat and Lng are nil on a phone with neither map nor position.
type Input struct {
	ContactName string
	Phone       string
	Detail      string
	Lat         *float64
	Lng         *float64
}

// applyTo validates the input and copies its cleaned values to address.
func (in Input) applyTo(address *model.Address) error {
	var validator input.Validator
	address.ContactName = validator.CleanText("contactName", in.ContactName, 1, maxContactNameLength)
	address.Phone = validator.CleanMobilePhone("phone", in.Phone)
	address.Detail = validator.CleanText("detail", in.Detail, minDetailLength, maxDetailLength)
	validator.CheckCoordinatePair(in.Lat, in.Lng)
	address.Lat, address.Lng = in.Lat, in.Lng
	return validator.Err()
}
