#!/bin/sh
# Validates the export's golden file against its XSD. A Go test proves that the server writes
# exactly that file. Requires xmllint (Debian package libxml2-utils).
set -eu
cd "$(dirname "$0")/../server"
xmllint --noout --nonet --schema api/registry-export.xsd internal/batch/export/testdata/batch.xml
