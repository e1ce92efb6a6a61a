package seed

import "context"

func (s *seeder) seedModeration(context.Context) error { return nil }
