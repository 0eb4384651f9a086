package account

import (
	"bytes"
	"context"
	"encoding/base64"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"net/http"
	"sync"

	"github.com/disintegration/imaging"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const (
	// maxLogoPixelCount bounds the memory that decoding takes, whatever the size of the file. It
	// admits a 12-megapixel photograph.
	maxLogoPixelCount = 12_600_000
	maxLogoSideLength = 512
	// maxLogoURILength is the maxLength of Organisation.logo in the contract.
	maxLogoURILength = 200_000
	logoJPEGQuality  = 80
)

// conversionMutex keeps one decoded image in memory at a time.
var conversionMutex sync.Mutex

// ReplaceLogo stores a PNG or JPEG file as the organisation's logo, scaled down and without metadata.
func ReplaceLogo(ctx context.Context, database *store.Store, tenant store.Tenant, file []byte) error {
	// The conversion is slow, so it runs after a role check and outside the write lock.
	if err := database.RequireMember(ctx, tenant, api.RoleAdmin); err != nil {
		return err
	}
	dataURI, err := convertLogo(file)
	if err != nil {
		return err
	}
	return updateLogo(ctx, database, tenant, &dataURI)
}

// DeleteLogo removes the organisation's logo.
func DeleteLogo(ctx context.Context, database *store.Store, tenant store.Tenant) error {
	return updateLogo(ctx, database, tenant, nil)
}

func updateLogo(ctx context.Context, database *store.Store, tenant store.Tenant, dataURI *string) error {
	return database.WithTenantTransaction(ctx, tenant, func(tx *store.Tx) error {
		return tx.Model(&store.Organisation{}).Where("id = ?", tx.OrgID).Update("logo", dataURI).Error
	})
}

func convertLogo(file []byte) (dataURI string, err error) {
	invalidError := apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeImageInvalid,
		"file must be a PNG or JPEG image of at most %d pixels, or half as many at 16 bits per channel", maxLogoPixelCount)
	config, format, err := image.DecodeConfig(bytes.NewReader(file))
	if err != nil || (format != "png" && format != "jpeg") || isTooLargeToDecode(config) {
		return "", invalidError
	}

	conversionMutex.Lock()
	defer conversionMutex.Unlock()
	logo, err := imaging.Decode(bytes.NewReader(file), imaging.AutoOrientation(true))
	if err != nil || logo.Bounds().Empty() {
		return "", invalidError
	}
	return encodeLogo(logo, maxLogoSideLength)
}

func isTooLargeToDecode(config image.Config) bool {
	pixelCount := config.Width * config.Height
	if config.ColorModel == color.RGBA64Model || config.ColorModel == color.NRGBA64Model {
		return pixelCount > maxLogoPixelCount/2
	}
	return pixelCount > maxLogoPixelCount
}

// encodeLogo prefers PNG, which keeps transparency. A photograph only fits as JPEG, on white.
func encodeLogo(source image.Image, sideLength int) (dataURI string, err error) {
	logo := imaging.Fit(source, sideLength, sideLength, imaging.Lanczos)
	var buffer bytes.Buffer
	if err := png.Encode(&buffer, logo); err != nil {
		return "", fmt.Errorf("encode the logo as PNG: %w", err)
	}
	if dataURI := formatDataURI("image/png", buffer.Bytes()); len(dataURI) <= maxLogoURILength {
		return dataURI, nil
	}

	page := imaging.New(logo.Bounds().Dx(), logo.Bounds().Dy(), color.White)
	buffer.Reset()
	if err := jpeg.Encode(&buffer, imaging.Overlay(page, logo, image.Point{}, 1), &jpeg.Options{Quality: logoJPEGQuality}); err != nil {
		return "", fmt.Errorf("encode the logo as JPEG: %w", err)
	}
	if dataURI := formatDataURI("image/jpeg", buffer.Bytes()); len(dataURI) <= maxLogoURILength {
		return dataURI, nil
	}
	return encodeLogo(logo, sideLength/2)
}

func formatDataURI(mediaType string, content []byte) string {
	return "data:" + mediaType + ";base64," + base64.StdEncoding.EncodeToString(content)
}
