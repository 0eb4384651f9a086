package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const (
	maxJSONBodySize = 1 << 20
	maxFileSize     = 10 << 20
	// maxUploadBodySize leaves room for the multipart framing around a file.
	maxUploadBodySize = maxFileSize + 1<<20
)

// checkBodyEnvelope checks the encoding, media type and size of the body against operation.
func checkBodyEnvelope(c fiber.Ctx, operation *openapi3.Operation) (isJSON bool, err error) {
	bodySize := len(c.Request().Body())
	if operation.RequestBody == nil || (bodySize == 0 && !operation.RequestBody.Value.Required) {
		return false, nil
	}
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return false, apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeValidationFailed, "Content-Encoding is not supported")
	}
	mediaType := c.MediaType()
	if operation.RequestBody.Value.Content.Get(mediaType) == nil {
		return false, apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeValidationFailed,
			"this route does not accept Content-Type %q", mediaType)
	}
	isJSON = mediaType == fiber.MIMEApplicationJSON
	if isJSON && bodySize > maxJSONBodySize {
		return false, newTooLargeError("a JSON body", maxJSONBodySize)
	}
	if mediaType != fiber.MIMEMultipartForm && bodySize > maxFileSize {
		return false, newTooLargeError("a file", maxFileSize)
	}
	return isJSON, nil
}

// decodeBody returns the JSON body, which the route's guard has validated against the contract.
func decodeBody[Body any](c fiber.Ctx) (Body, error) {
	var body Body
	if err := json.Unmarshal(c.Request().Body(), &body); err != nil {
		return body, apperror.Invalid("body", apperror.FieldInvalid, "%s", err)
	}
	return body, nil
}

// readFormFiles returns a copy of each file in one field of a multipart body. There is at least
// one. It reads the parts itself, since c.MultipartForm allocates several times their size.
func readFormFiles(c fiber.Ctx, field string) ([][]byte, error) {
	malformedError := apperror.Invalid("body", apperror.FieldInvalid, "the multipart body is malformed")
	body := c.Request().Body()
	reader := multipart.NewReader(bytes.NewReader(body), string(c.Request().Header.MultipartFormBoundary()))
	contents := bytes.NewBuffer(make([]byte, 0, len(body)+bytes.MinRead))
	var files [][]byte
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated body.
			break
		}
		if err != nil {
			return nil, malformedError
		}
		if part.FormName() != field || part.FileName() == "" {
			continue
		}
		start := contents.Len()
		fileSize, err := contents.ReadFrom(part)
		if err != nil {
			return nil, malformedError
		}
		if fileSize > maxFileSize {
			return nil, newTooLargeError("a file", maxFileSize)
		}
		files = append(files, slices.Clip(contents.Bytes()[start:]))
	}
	if len(files) == 0 {
		return nil, apperror.Invalid(field, apperror.FieldRequired, "a file is required")
	}
	return files, nil
}

func newTooLargeError(subject string, maxSize int) *apperror.Error {
	return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded, "%s has at most %d bytes", subject, maxSize)
}
