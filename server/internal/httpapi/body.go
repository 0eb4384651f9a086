package httpapi

import (
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"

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

type uploadedFile struct {
	Name    string
	Content []byte
}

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

// readFormFiles returns the files in one field of a multipart body. There is at least one.
func readFormFiles(c fiber.Ctx, field string) ([]uploadedFile, error) {
	form, err := c.MultipartForm()
	if err != nil {
		return nil, apperror.Invalid("body", apperror.FieldInvalid, "the multipart body is malformed")
	}
	if len(form.File[field]) == 0 {
		return nil, apperror.Invalid(field, apperror.FieldRequired, "a file is required")
	}
	var files []uploadedFile
	for _, header := range form.File[field] {
		content, err := readFormFile(header)
		if err != nil {
			return nil, err
		}
		files = append(files, uploadedFile{Name: header.Filename, Content: content})
	}
	return files, nil
}

func readFormFile(header *multipart.FileHeader) ([]byte, error) {
	if header.Size > maxFileSize {
		return nil, newTooLargeError("a file", maxFileSize)
	}
	file, err := header.Open()
	if err != nil {
		return nil, fmt.Errorf("open the uploaded file: %w", err)
	}
	defer file.Close()
	return io.ReadAll(file)
}

func newTooLargeError(subject string, maxSize int) *apperror.Error {
	return apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded, "%s has at most %d bytes", subject, maxSize)
}
