package seed

import (
	"context"
	_ "embed"

	"zhenhao/server/internal/courier"
	"zhenhao/server/internal/geo"
)

//go:embed courier_points.csv
var courierPointsFile []byte

func (s *seeder) seedCourierPoints(ctx context.Context) error {
	file := courier.ImportFile{Content: courierPointsFile, Encoding: courier.UTF8, Datum: geo.WGS84}
	_, err := s.Services.Couriers.ImportPoints(ctx, s.moderator, file)
	return err
}
