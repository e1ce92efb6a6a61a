package model

// ProfileChange is the latest nickname and avatar that a user submitted for review.
type ProfileChange struct {
	Content
	Nickname  string
	AvatarURL *string
}
