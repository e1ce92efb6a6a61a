package seed

import "context"

func (s *seeder) seedProducts(context.Context) error { return nil }
