package model

import (
	"time"

	"github.com/google/uuid"
)

// AuditAction is a kind of moderator action.
type AuditAction string

// The audited actions.
const (
	AuditApprove             AuditAction = "approve"
	AuditReject              AuditAction = "reject"
	AuditTakeDown            AuditAction = "takeDown"
	AuditRestore             AuditAction = "restore"
	AuditDismissReports      AuditAction = "dismissReports"
	AuditSuspend             AuditAction = "suspend"
	AuditLiftSuspension      AuditAction = "liftSuspension"
	AuditResetProfile        AuditAction = "resetProfile"
	AuditGrantRole           AuditAction = "grantRole"
	AuditRevokeRole          AuditAction = "revokeRole"
	AuditAddKeyword          AuditAction = "addKeyword"
	AuditRemoveKeyword       AuditAction = "removeKeyword"
	AuditCancelOrder         AuditAction = "cancelOrder"
	AuditDismissOrderCase    AuditAction = "dismissOrderCase"
	AuditApproveAfterSale    AuditAction = "approveAfterSale"
	AuditDenyAfterSale       AuditAction = "denyAfterSale"
	AuditSettleRefund        AuditAction = "settleRefund"
	AuditCreateCourierPoint  AuditAction = "createCourierPoint"
	AuditUpdateCourierPoint  AuditAction = "updateCourierPoint"
	AuditDeleteCourierPoint  AuditAction = "deleteCourierPoint"
	AuditImportCourierPoints AuditAction = "importCourierPoints"
)

// AuditEntry records one moderator action.
type AuditEntry struct {
	ID uuid.UUID
	// ModeratorID is nil for the command line and after the moderator's account is purged.
	ModeratorID *uuid.UUID
	Action      AuditAction
	// SubjectID is the user whose content or account the action concerns.
	SubjectID  *uuid.UUID
	TargetType *TargetType
	TargetID   *uuid.UUID
	Summary    string
	Reason     *string
	CreatedAt  time.Time
}
