package seed

import "context"

func (s *seeder) seedStores(context.Context) error { return nil }
