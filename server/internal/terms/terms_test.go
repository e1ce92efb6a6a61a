package terms_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"

	"zhenhao/server/internal/terms"
)

func TestCurrentVersionMatchesEmbeddedTexts(t *testing.T) {
	var document struct{ Version string }

	require.NoError(t, json.Unmarshal(terms.JSON, &document))

	require.Equal(t, terms.CurrentVersion, document.Version)
}
