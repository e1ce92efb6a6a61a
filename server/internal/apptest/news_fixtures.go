package apptest

import (
	"github.com/google/uuid"

	"zhenhao/server/internal/openapi"
)

// CreateNewsPost submits a post, which stays pending.
func (c *Client) CreateNewsPost(text string, imageURLs ...string) openapi.NewsPost {
	body := JSON{"text": text, "imageUrls": append([]string{}, imageURLs...)}
	return Decode[openapi.NewsPost](c.Post("/news", body))
}

// CreateComment submits a comment on a public post, and the comment stays pending.
func (c *Client) CreateComment(postID uuid.UUID, text string) openapi.Comment {
	return Decode[openapi.Comment](c.Post("/news/"+postID.String()+"/comments", JSON{"text": text}))
}
