package seed

import "context"

func (s *seeder) seedListings(context.Context) error { return nil }
