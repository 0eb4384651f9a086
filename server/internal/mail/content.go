package mail

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"
)

//go:embed layout.html
var layoutSource string

var layout = template.Must(template.New("layout").Parse(layoutSource))

// Content is what a mail says, as plain text. It has one section per language.
type Content struct {
	Subject  string
	Sections []Section
}

// Section is the body of a mail in one language. Code and Footnote are optional.
type Section struct {
	Language   string
	Heading    string
	Paragraphs []string
	Code       string
	Footnote   string
}

// SendContent lays content out and sends it to recipient.
func SendContent(ctx context.Context, mailer Mailer, recipient string, content Content) error {
	var html strings.Builder
	if err := layout.Execute(&html, content); err != nil {
		return fmt.Errorf("render mail layout: %w", err)
	}
	return mailer.Send(ctx, Message{To: recipient, Subject: content.Subject, Text: renderText(content), HTML: html.String()})
}

func renderText(content Content) string {
	var blocks []string
	for _, section := range content.Sections {
		blocks = append(blocks, section.Heading)
		blocks = append(blocks, section.Paragraphs...)
		if section.Code != "" {
			blocks = append(blocks, section.Code)
		}
		if section.Footnote != "" {
			blocks = append(blocks, section.Footnote)
		}
	}
	return strings.Join(blocks, "\n\n") + "\n"
}
