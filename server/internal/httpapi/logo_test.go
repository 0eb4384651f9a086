package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

// exifRotate90 is a JPEG APP1 segment whose only tag is Orientation = 6.
const exifRotate90 = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func encodeLogoFile(t testing.TB, logo image.Image) []byte {
	var file bytes.Buffer
	require.NoError(t, (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&file, logo))
	return file.Bytes()
}

func putLogo(client *apitest.Client, content []byte) *apitest.Response {
	return client.SendFiles(http.MethodPut, "/organisation-logo", "file", apitest.File{Name: "logo.png", Content: content})
}

func getLogoURI(client *apitest.Client) *string {
	response := client.Send(http.MethodGet, "/organisations/"+client.OrgID.String(), nil).RequireStatus(http.StatusOK)
	return apitest.Decode[struct{ Logo *string }](response).Logo
}

func uploadAndReadLogo(t *testing.T, file []byte) (logo image.Image, format string) {
	admin := apitest.Start(t).CreateOrganisation()
	putLogo(admin, file).RequireStatus(http.StatusNoContent)
	_, encoded, _ := strings.Cut(*getLogoURI(admin), ",")
	logo, format, err := image.Decode(base64.NewDecoder(base64.StdEncoding, strings.NewReader(encoded)))
	require.NoError(t, err)
	return logo, format
}

func TestALargeLogoKeepsItsProportionsAndTransparency(t *testing.T) {
	logo, _ := uploadAndReadLogo(t, encodeLogoFile(t, image.NewNRGBA(image.Rect(0, 0, 1200, 300))))

	assert.Equal(t, image.Pt(512, 128), logo.Bounds().Size())
	_, _, _, alpha := logo.At(0, 0).RGBA()
	assert.Zero(t, alpha)
}

func TestAnIncompressibleLogoFitsTheRecordAsJPEG(t *testing.T) {
	noise := image.NewNRGBA(image.Rect(0, 0, 512, 512))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)

	_, format := uploadAndReadLogo(t, encodeLogoFile(t, noise))

	assert.Equal(t, "jpeg", format)
}

func TestAPhotographFollowsItsEXIFOrientation(t *testing.T) {
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 40, 20)), nil))

	logo, _ := uploadAndReadLogo(t, slices.Insert(file.Bytes(), 2, []byte(exifRotate90)...))

	assert.Equal(t, image.Pt(20, 40), logo.Bounds().Size())
}

func TestAnUnusableLogoIsRefusedAndKeepsThePreviousOne(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	validFile := encodeLogoFile(t, image.NewGray(image.Rect(0, 0, 8, 8)))
	putLogo(admin, validFile).RequireStatus(http.StatusNoContent)
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, file := range [][]byte{
		[]byte("<svg/>"), gifFile.Bytes(), validFile[:len(validFile)-20], encodeLogoFile(t, image.NewGray(image.Rect(0, 0, 4200, 3001))),
	} {
		putLogo(admin, file).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeImageInvalid)
	}

	assert.NotNil(t, getLogoURI(admin))
}

func TestAFileHasAtMostTenMegabytes(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	file := make([]byte, 10<<20)
	copy(file, encodeLogoFile(t, image.NewGray(image.Rect(0, 0, 8, 8))))

	putLogo(admin, file).RequireStatus(http.StatusNoContent)
	putLogo(admin, append(file, 0)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded)
}

func TestALogoCanBeRemoved(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	putLogo(admin, encodeLogoFile(t, image.NewGray(image.Rect(0, 0, 8, 8)))).RequireStatus(http.StatusNoContent)

	admin.Send(http.MethodDelete, "/organisation-logo", nil).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getLogoURI(admin))
}

func TestATruncatedUploadIsRefused(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	header := "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"logo.png\"\r\n\r\n"
	body := append([]byte(header), encodeLogoFile(t, image.NewGray(image.Rect(0, 0, 8, 8)))...)

	response := admin.SendBytes(http.MethodPut, "/organisation-logo", "multipart/form-data; boundary=boundary", body)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
}
