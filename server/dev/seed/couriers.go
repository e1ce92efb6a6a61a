package seed

import "context"

func (s *seeder) seedCourierPoints(context.Context) error { return nil }
