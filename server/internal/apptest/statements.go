package apptest

import (
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// CountQueries returns the number of queries that the server runs during sendRequest, the session check included.
func (s *Server) CountQueries(sendRequest func()) int {
	s.t.Helper()
	var queryCount atomic.Int32
	countQuery := func(db *gorm.DB) {
		// GORM builds each subquery in a dry run.
		if !db.DryRun {
			queryCount.Add(1)
		}
	}
	callbackName := uuid.NewString()
	require.NoError(s.t, s.DB.Callback().Query().Register(callbackName, countQuery))
	require.NoError(s.t, s.DB.Callback().Row().Register(callbackName, countQuery))
	sendRequest()
	return int(queryCount.Load())
}
