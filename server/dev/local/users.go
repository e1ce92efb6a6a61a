package local

import (
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/samber/lo"

	"zhenhao/server/internal/app"
	"zhenhao/server/internal/model"
	"zhenhao/server/internal/terms"
)

// UserOptions describes the account that SignIn creates.
type UserOptions struct {
	// Phone defaults to a random number that starts with 199.
	Phone    string       `json:"phone"`
	Nickname string       `json:"nickname"`
	Roles    []model.Role `json:"roles"`
	// TermsAccepted defaults to true.
	TermsAccepted *bool `json:"termsAccepted"`
}

// SignIn returns a session token without an SMS code. It creates the account unless options.Phone already has one.
func SignIn(ctx context.Context, instance *app.App, options UserOptions) (model.User, string, error) {
	now := instance.Clock.Now()
	user := model.NewUser(lo.CoalesceOrEmpty(options.Phone, fmt.Sprintf("199%08d", rand.IntN(1e8))), now)
	user.Nickname = lo.CoalesceOrEmpty(options.Nickname, user.Nickname)
	for _, role := range lo.Without(options.Roles, model.RoleResident) {
		user.Roles = append(user.Roles, string(role))
	}
	if lo.FromPtrOr(options.TermsAccepted, true) {
		user.TermsVersion, user.TermsAcceptedAt = new(terms.CurrentVersion), &now
	}
	db := instance.DB.WithContext(ctx)
	var stored model.User
	if err := db.Where("phone = ?", user.Phone).Attrs(user).FirstOrCreate(&stored).Error; err != nil {
		return model.User{}, "", fmt.Errorf("create user: %w", err)
	}
	token, err := instance.Sessions.Create(db, stored.ID)
	return stored, token, err
}
