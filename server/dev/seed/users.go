package seed

import (
	"context"
	"fmt"

	"zhenhao/server/dev/local"
	"zhenhao/server/internal/model"
)

func (s *seeder) seedTestLogins(ctx context.Context) error {
	logins := []struct {
		viewer   *model.Viewer
		phone    string
		nickname string
		role     model.Role
	}{
		{&s.resident, "13800000001", "阿强", model.RoleResident},
		{&s.productManager, "13800000002", "林姐童装", model.RoleProductManager},
		{&s.merchant, "13800000003", "老街面馆", model.RoleMerchant},
		{&s.rider, "13800000004", "张师傅", model.RoleRider},
		{&s.moderator, "13800000009", "镇好小管家", model.RoleModerator},
	}
	for _, login := range logins {
		viewer, err := s.createAccount(ctx, local.UserOptions{Phone: login.phone, Nickname: login.nickname, Roles: []model.Role{login.role}})
		if err != nil {
			return err
		}
		*login.viewer = viewer
	}
	return nil
}

// createUser adds a sample account with the next unused phone number.
func (s *seeder) createUser(ctx context.Context, nickname string, roles ...model.Role) (model.Viewer, error) {
	s.createdUserCount++
	phone := fmt.Sprintf("1390000%04d", s.createdUserCount)
	return s.createAccount(ctx, local.UserOptions{Phone: phone, Nickname: nickname, Roles: roles})
}

func (s *seeder) createAccount(ctx context.Context, options local.UserOptions) (model.Viewer, error) {
	_, token, err := local.SignIn(ctx, s.App, options)
	if err != nil {
		return model.Viewer{}, err
	}
	return s.Sessions.Authenticate(ctx, token)
}
