package apptest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/moderation"
)

// These fixtures act without a moderator account, as the command line does, so they add no user to a test.

// ApproveContent approves the current version of pending content.
func (s *Server) ApproveContent(targetType model.TargetType, id uuid.UUID) {
	s.t.Helper()
	s.decideCurrentVersion(moderation.Decision{TargetType: targetType, TargetID: id, IsApproved: true})
}

// RejectContent rejects the current version of pending content.
func (s *Server) RejectContent(targetType model.TargetType, id uuid.UUID, reason string) {
	s.t.Helper()
	s.decideCurrentVersion(moderation.Decision{TargetType: targetType, TargetID: id, Reason: reason})
}

// TakeDownTarget takes down published content or a store.
func (s *Server) TakeDownTarget(targetType model.TargetType, id uuid.UUID) {
	s.t.Helper()
	_, err := s.Services.Moderation.TakeDownTarget(s.t.Context(), uuid.Nil, targetType, id, "违反社区规范")
	require.NoError(s.t, err)
}

// SuspendUser suspends an account.
func (s *Server) SuspendUser(userID uuid.UUID) {
	s.t.Helper()
	_, err := s.Services.Moderation.SuspendUser(s.t.Context(), uuid.Nil, userID, "多次违反社区规范")
	require.NoError(s.t, err)
}

func (s *Server) decideCurrentVersion(decision moderation.Decision) {
	s.t.Helper()
	var target model.ModerationTarget
	require.NoError(s.t, s.DB.Select("content_version").Take(&target, "id = ?", decision.TargetID).Error)
	decision.ContentVersion = target.ContentVersion
	_, err := s.Services.Moderation.DecideContent(s.t.Context(), uuid.Nil, decision)
	require.NoError(s.t, err)
}
