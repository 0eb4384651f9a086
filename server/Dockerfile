FROM golang:1.26-bookworm AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /adret ./cmd/adret

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /adret /usr/local/bin/adret
EXPOSE 8080
ENTRYPOINT ["adret"]
CMD ["serve"]
