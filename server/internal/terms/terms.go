// Package terms embeds the user agreement and the privacy policy.
//
// To publish a new version, edit terms.json (texts, version, effectiveDate and
// changeSummary) and CurrentVersion. Every user then has to accept again.
package terms

import _ "embed"

// CurrentVersion is the version that users must accept. It equals the version in terms.json.
const CurrentVersion = "2027-01-10"

// JSON holds both texts in both languages, in the format of the API's Terms schema.
//
//go:embed terms.json
var JSON []byte
