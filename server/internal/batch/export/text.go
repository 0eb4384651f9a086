package export

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	// A title needs a dot or a space after it, which keeps "M'Baye" and "Drouot" intact.
	leadingTitles = regexp.MustCompile(
		`(?i)^(?:(?:m|mr|mm|mme|mmes|mlle|melle|dr|monsieur|madame|mademoiselle|docteur)(?:\.\s*|\s+)(?:(?:et|ou|&)\s+)?)+`)
	disallowedNameCharacters = regexp.MustCompile(`[^A-Za-z-]+`)
	combiningMarks           = regexp.MustCompile(`\p{Mn}+`)
	dashes                   = regexp.MustCompile(`\p{Pd}`)
	// These letters have no Unicode decomposition.
	letterTransliterations = strings.NewReplacer(
		"œ", "oe", "Œ", "Oe", "æ", "ae", "Æ", "Ae", "ß", "ss", "ø", "o", "Ø", "O",
		"ł", "l", "Ł", "L", "đ", "d", "Đ", "D", "ı", "i",
	)
)

// removeControlCharacters turns line breaks and tabs into spaces and drops the other characters
// that XML 1.0 forbids.
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsControl(character) && unicode.IsSpace(character):
			return ' '
		case unicode.IsControl(character), character == '\uFFFE', character == '\uFFFF':
			return -1
		default:
			return character
		}
	}, text)
}

// normalizePersonName applies annex 6's rule: no title, and only unaccented letters, spaces and
// hyphens. A name with no Latin letter is returned unchanged rather than emptied.
func normalizePersonName(name string) string {
	text := strings.Join(strings.Fields(removeControlCharacters(name)), " ")
	text = leadingTitles.ReplaceAllString(text, "")
	text = combiningMarks.ReplaceAllString(norm.NFD.String(text), "")
	text = dashes.ReplaceAllString(letterTransliterations.Replace(text), "-")
	text = strings.TrimSpace(disallowedNameCharacters.ReplaceAllString(text, " "))
	if strings.Trim(text, " -") == "" {
		return name
	}
	return text
}
