package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/internal/auth"
	"adret/server/internal/store"
)

// httpClient leaves no idle connection for the server's shutdown to wait for.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client sends requests on behalf of its tenant, if it has one.
type Client struct {
	store.Tenant
	Server *Server
	header http.Header
}

// File is one file of an upload.
type File struct {
	Name    string
	Content []byte
}

// WithHeader returns a copy of the client that sends one more header. It can replace Authorization.
func (c *Client) WithHeader(name, value string) *Client {
	header := http.Header{}
	maps.Copy(header, c.header)
	header.Set(name, value)
	return &Client{Tenant: c.Tenant, Server: c.Server, header: header}
}

// SignAccessToken returns a token for the client's tenant at the current time of the server's clock.
func (c *Client) SignAccessToken() string {
	token, err := c.Server.Auth.SignAccessToken(auth.Identity{UserID: c.UserID, OrgID: c.OrgID})
	require.NoError(c.Server.t, err)
	return token
}

// Send sends body as JSON, or no body if it is nil. The path can have a query.
func (c *Client) Send(method, path string, body any) *Response {
	c.Server.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.Server.t, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// SendFiles sends files in one field of a multipart body.
func (c *Client) SendFiles(method, path, field string, files ...File) *Response {
	t := c.Server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for _, file := range files {
		part, err := form.CreateFormFile(field, file.Name)
		require.NoError(t, err)
		_, err = part.Write(file.Content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return c.SendBytes(method, path, form.FormDataContentType(), body.Bytes())
}

// SendBytes sends body as it is, and fails the test if the response breaks the contract.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	t := c.Server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.UserID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.SignAccessToken())
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	require.NoError(t, validateResponse(request, response), "the response to %s %s breaks the contract", method, path)
	return response
}
