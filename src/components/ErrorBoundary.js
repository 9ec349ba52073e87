import { Component } from 'react';

import { FatalError } from './FatalError';

export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) return this.props.children;
        return (
            <FatalError
                title="Something went wrong"
                message="Your journal is still on this phone."
                onRetry={() => this.setState({ hasError: false })}
            />
        );
    }
}
