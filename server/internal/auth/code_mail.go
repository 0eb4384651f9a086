package auth

import (
	"fmt"

	"adret/server/api"
	"adret/server/internal/mail"
)

// createCodeContent writes in French unless language is English.
func createCodeContent(code string, language *api.Language) mail.Content {
	lifetimeMinutes := int(codeLifetime.Minutes())
	if language != nil && *language == api.LanguageEn {
		return mail.Content{
			Subject: code + " is your Adret sign-in code",
			Sections: []mail.Section{{
				Language:   "en",
				Heading:    "Your sign-in code",
				Paragraphs: []string{fmt.Sprintf("Enter this code in the Adret app. It works once, for %d minutes.", lifetimeMinutes)},
				Code:       code,
				Footnote:   "Never share this code. If you did not ask for it, you can ignore this message.",
			}},
		}
	}
	return mail.Content{
		Subject: code + " est votre code de connexion Adret",
		Sections: []mail.Section{{
			Language:   "fr",
			Heading:    "Votre code de connexion",
			Paragraphs: []string{fmt.Sprintf("Saisissez ce code dans l’application Adret. Il est valable %d\u00a0minutes, une seule fois.", lifetimeMinutes)},
			Code:       code,
			Footnote:   "Ne communiquez jamais ce code. Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.",
		}},
	}
}
