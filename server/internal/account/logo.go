package account

import (
	"bytes"
	"context"
	"encoding/base64"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"

	"golang.org/x/image/draw"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const (
	// maxLogoPixelCount bounds the memory that decoding takes, whatever the size of the file.
	maxLogoPixelCount = 4096 * 4096
	maxLogoSideLength = 512
	// maxLogoURILength is the maxLength of Organisation.logo in the contract.
	maxLogoURILength = 200_000
	logoJPEGQuality  = 80
)

// ReplaceLogo stores a PNG or JPEG file as the organisation's logo, scaled down and without metadata.
func ReplaceLogo(ctx context.Context, database *store.Store, tenant store.Tenant, file []byte) error {
	// Decoding is slow, so it runs after a role check and outside the write lock.
	err := database.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error { return tx.RequireRole(api.RoleAdmin) })
	if err != nil {
		return err
	}
	logo, err := decodeLogo(file)
	if err != nil {
		return err
	}
	dataURI, err := encodeLogo(scaleDown(logo, maxLogoSideLength))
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

func decodeLogo(file []byte) (image.Image, error) {
	invalidError := apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeImageInvalid,
		"file must be a PNG or JPEG image of at most %d pixels", maxLogoPixelCount)
	config, format, err := image.DecodeConfig(bytes.NewReader(file))
	if err != nil || (format != "png" && format != "jpeg") || config.Width*config.Height > maxLogoPixelCount {
		return nil, invalidError
	}
	logo, _, err := image.Decode(bytes.NewReader(file))
	if err != nil || logo.Bounds().Empty() {
		return nil, invalidError
	}
	return logo, nil
}

// scaleDown halves the image at most at each step, since a larger bilinear step skips pixels.
func scaleDown(source image.Image, maxSideLength int) image.Image {
	size := source.Bounds().Size()
	sideLength := max(size.X, size.Y)
	if sideLength <= maxSideLength {
		return source
	}
	scaledSize := size.Mul(max(sideLength/2, maxSideLength)).Div(sideLength)
	scaled := image.NewRGBA(image.Rect(0, 0, max(scaledSize.X, 1), max(scaledSize.Y, 1)))
	draw.ApproxBiLinear.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	return scaleDown(scaled, maxSideLength)
}

// encodeLogo prefers PNG, which keeps transparency. A photograph only fits as JPEG, on white.
func encodeLogo(logo image.Image) (string, error) {
	var buffer bytes.Buffer
	if err := png.Encode(&buffer, logo); err != nil {
		return "", fmt.Errorf("encode the logo as PNG: %w", err)
	}
	if dataURI := formatDataURI("image/png", buffer.Bytes()); len(dataURI) <= maxLogoURILength {
		return dataURI, nil
	}

	opaque := image.NewRGBA(logo.Bounds())
	draw.Draw(opaque, opaque.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(opaque, opaque.Bounds(), logo, logo.Bounds().Min, draw.Over)
	buffer.Reset()
	if err := jpeg.Encode(&buffer, opaque, &jpeg.Options{Quality: logoJPEGQuality}); err != nil {
		return "", fmt.Errorf("encode the logo as JPEG: %w", err)
	}
	if dataURI := formatDataURI("image/jpeg", buffer.Bytes()); len(dataURI) <= maxLogoURILength {
		return dataURI, nil
	}
	return encodeLogo(scaleDown(logo, max(logo.Bounds().Dx(), logo.Bounds().Dy())/2))
}

func formatDataURI(mediaType string, content []byte) string {
	return "data:" + mediaType + ";base64," + base64.StdEncoding.EncodeToString(content)
}
