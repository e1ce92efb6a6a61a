package seed

import "context"

func (s *seeder) seedNews(context.Context) error { return nil }
