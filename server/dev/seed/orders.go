package seed

import "context"

func (s *seeder) seedOrders(context.Context) error { return nil }
